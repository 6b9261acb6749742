import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import { AppError } from '@tonnebook/shared/errors';
import { canAccessRecord, type Viewer } from '@tonnebook/shared/permissions';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { Transaction } from 'firebase-admin/firestore';
import { buildQuery, decodeSnapshot, getCollection } from './references';

const PAGE_SIZE = 500;

function buildNotFoundError(collection: CollectionName, id: string): AppError {
  return new AppError('not-found', `${collection}/${id} was not found`);
}

/** Typed reads inside one tenant, optionally as part of a transaction. */
export class RecordReader {
  constructor(
    readonly tenantId: string,
    private readonly readTransaction?: Transaction,
  ) {}

  async findRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordTypes[Name] | undefined> {
    const reference = getCollection(this.tenantId, collection).doc(id);
    const snapshot = await (this.readTransaction?.get(reference) ?? reference.get());
    return snapshot.exists ? decodeSnapshot<RecordTypes[Name]>(snapshot) : undefined;
  }

  /** Does not check ownership. Use `getAccessibleRecord` for an id that the caller supplied. */
  async getRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordTypes[Name]> {
    const record = await this.findRecord(collection, id);
    if (!record) throw buildNotFoundError(collection, id);
    return record;
  }

  /** Throws the same `not-found` error for a missing record and for one hidden from `viewer`. */
  async getAccessibleRecord<Name extends CollectionName>(
    viewer: Viewer,
    collection: Name,
    id: string,
  ): Promise<RecordTypes[Name]> {
    const record = await this.getRecord(collection, id);
    if (!canAccessRecord(viewer, collection, record)) throw buildNotFoundError(collection, id);
    return record;
  }

  async listRecords<Name extends CollectionName>(
    definition: QueryDefinition<Name>,
    limit?: number,
  ): Promise<RecordTypes[Name][]> {
    const unlimitedQuery = buildQuery(this.tenantId, definition);
    const query = limit === undefined ? unlimitedQuery : unlimitedQuery.limit(limit);
    const snapshot = await (this.readTransaction?.get(query) ?? query.get());
    return snapshot.docs.map((document) => decodeSnapshot<RecordTypes[Name]>(document));
  }

  /** Yields every match while holding one page in memory. Never part of a transaction. */
  async *iterateRecords<Name extends CollectionName>(
    definition: QueryDefinition<Name>,
  ): AsyncGenerator<RecordTypes[Name]> {
    const query = buildQuery(this.tenantId, definition).limit(PAGE_SIZE);
    let page = await query.get();
    while (true) {
      for (const document of page.docs) yield decodeSnapshot<RecordTypes[Name]>(document);
      if (page.size < PAGE_SIZE) return;
      page = await query.startAfter(page.docs.at(-1)).get();
    }
  }
}
