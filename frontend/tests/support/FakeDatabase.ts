import { matchesQuery, sortRecords } from '@tonnebook/shared/query';
import type { Database, OwnerWrite } from '../../services/database';
import { buildRecord } from './builders';

/** An in-memory `Database` with live listeners and no security rules. */
export class FakeDatabase implements Database {
  readonly committedWrites: OwnerWrite[] = [];
  private readonly collections = new Map();
  private readonly listeners = new Set<() => void>();

  /** Inserts `record`, or merges it into the record with the same id. */
  putRecord(collection, record) {
    const records = this.getCollection(collection);
    records.set(record.id, buildRecord({ ...records.get(record.id), ...record }));
    this.listeners.forEach((listener) => listener());
  }

  subscribeToRecord(_tenantId, { collection, recordId }, observer) {
    return this.addListener(() =>
      observer.onData(this.getCollection(collection).get(recordId) ?? null),
    );
  }

  subscribeToRecords(_tenantId, query, pageSize, observer) {
    let limit = pageSize;
    const emitRecords = () => {
      const records = this.listRecords(query);
      observer.onData({ records: records.slice(0, limit), hasMore: records.length > limit });
    };
    const loadMore = () => {
      limit += pageSize;
      emitRecords();
    };
    return { ...this.addListener(emitRecords), loadMore };
  }

  async aggregateRecords(_tenantId, query, sumField) {
    const records = this.listRecords(query);
    return {
      count: records.length,
      sum: records.reduce((total, record) => total + (record[sumField] ?? 0), 0),
    };
  }

  async commitOwnerWrite(_author, write: OwnerWrite) {
    this.committedWrites.push(write);
    this.putRecord(write.collection, { ...write.fields, id: write.recordId });
  }

  private getCollection(collection) {
    if (!this.collections.has(collection)) this.collections.set(collection, new Map());
    return this.collections.get(collection);
  }

  private listRecords(query) {
    return sortRecords(
      [...this.getCollection(query.collection).values()].filter((record) =>
        matchesQuery(record, query),
      ),
      query,
    );
  }

  private addListener(listener: () => void) {
    this.listeners.add(listener);
    void Promise.resolve().then(() => this.listeners.has(listener) && listener());
    return { unsubscribe: () => void this.listeners.delete(listener) };
  }
}
