import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import type { FieldName, QueryDefinition } from '@tonnebook/shared/query';

export interface Observer<Value> {
  /** Called only with data that the server has confirmed. */
  onData(value: Value): void;
  onError(error: unknown): void;
  /** Called when the listener has no connection to the server. */
  onDisconnected?(): void;
}

export interface Subscription {
  unsubscribe(): void;
  loadMore?(): void;
}

export interface RecordPages<Item> {
  records: Item[];
  hasMore: boolean;
}

export interface Aggregate {
  count: number;
  sum: number;
}

export interface RecordAddress<Name extends CollectionName = CollectionName> {
  collection: Name;
  recordId: string;
}

export interface WriteAuthor {
  tenantId: string;
  userId: string;
}

export interface OwnerWrite extends RecordAddress {
  operationId: string;
  type: 'create' | 'update';
  fields: object;
}

export interface Database {
  /** Emits `null` for a record that is missing or that the user may not read. */
  subscribeToRecord<Name extends CollectionName>(
    tenantId: string,
    address: RecordAddress<Name>,
    observer: Observer<RecordTypes[Name] | null>,
  ): Subscription;
  subscribeToRecords<Name extends CollectionName>(
    tenantId: string,
    query: QueryDefinition<Name>,
    pageSize: number,
    observer: Observer<RecordPages<RecordTypes[Name]>>,
  ): Subscription;
  aggregateRecords<Name extends CollectionName>(
    tenantId: string,
    query: QueryDefinition<Name>,
    sumField?: FieldName<Name>,
  ): Promise<Aggregate>;
  /** Resolves when the server holds the write, including when it is a replay. */
  commitOwnerWrite(author: WriteAuthor, write: OwnerWrite): Promise<void>;
}
