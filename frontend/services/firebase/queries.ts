import { getCollectionPath, type CollectionName } from '@tonnebook/shared/collections';
import { decodeDocument, encodeField } from '@tonnebook/shared/documentCodec';
import { getActiveFilters, type QueryDefinition } from '@tonnebook/shared/query';
import {
  collection,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';

export function buildQuery<Name extends CollectionName>(
  firestore: Firestore,
  tenantId: string,
  definition: QueryDefinition<Name>,
): Query {
  return query(
    collection(firestore, getCollectionPath(tenantId, definition.collection)),
    ...getActiveFilters(definition).map(([field, operator, value]) =>
      where(field, operator, encodeField(field, value)),
    ),
    ...(definition.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
  );
}

/** Drops `searchTokens`, which only queries use and which would fill the cache. */
export function decodeSnapshot<Result>(snapshot: DocumentSnapshot): Result {
  const { searchTokens: _searchTokens, ...fields } =
    snapshot.data({ serverTimestamps: 'estimate' }) ?? {};
  return decodeDocument<Result>({ ...fields, id: snapshot.id });
}
