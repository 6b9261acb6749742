import { getCollectionPath, type CollectionName } from '@tonnebook/shared/collections';
import { decodeDocument, encodeField } from '@tonnebook/shared/documentCodec';
import { getActiveFilters, type QueryDefinition } from '@tonnebook/shared/query';
import type { CollectionReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { firestore } from './firebase';

export function getCollection(tenantId: string, collection: CollectionName): CollectionReference {
  return firestore.collection(getCollectionPath(tenantId, collection));
}

/** A tenant's collection that no client can read and that the audit trigger does not match. */
export function getPrivateCollection(tenantId: string, collection: string): CollectionReference {
  return firestore.collection(`tenants/${tenantId}/system/private/${collection}`);
}

export function buildQuery<Name extends CollectionName>(
  tenantId: string,
  definition: QueryDefinition<Name>,
): Query {
  let query: Query = getCollection(tenantId, definition.collection);
  for (const [field, operator, value] of getActiveFilters(definition)) {
    query = query.where(field, operator, encodeField(field, value));
  }
  for (const [field, direction] of definition.orderBy ?? [])
    query = query.orderBy(field, direction);
  return query;
}

/** Decodes an existing document and adds its `id`. */
export function decodeSnapshot<Result>(snapshot: DocumentSnapshot): Result {
  return decodeDocument<Result>({ ...snapshot.data(), id: snapshot.id });
}
