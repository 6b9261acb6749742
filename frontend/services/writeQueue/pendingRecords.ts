import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import { matchesQuery, sortRecords, type QueryDefinition } from '@tonnebook/shared/query';
import type { Member } from '@tonnebook/shared/records/team';
import type { QueuedWrite } from './writeRequests';

/** Commands are excluded: only the server can calculate their result. */
export function selectWaitingOwnerWrites(
  writes: QueuedWrite[],
  collection: CollectionName,
): QueuedWrite[] {
  return writes.filter(
    (write) =>
      write.collection === collection && write.payload.type !== 'command' && !write.rejection,
  );
}

/** Returns `records` as they will be once the server has committed `writes`. */
export function applyOwnerWrites<Item extends { id: string }>(
  records: Item[],
  writes: QueuedWrite[],
  author: Member,
): Item[] {
  const recordsById = new Map<string, object>(records.map((record) => [record.id, record]));
  for (const { recordId, payload, queuedAt } of writes) {
    if (payload.type === 'command') continue;
    const newRecord =
      payload.type === 'create'
        ? { id: recordId, tenantId: author.tenantId, createdAt: queuedAt, version: 1 }
        : undefined;
    const record = recordsById.get(recordId) ?? newRecord;
    if (record)
      recordsById.set(recordId, {
        ...record,
        ...payload.fields,
        updatedAt: queuedAt,
        updatedBy: author.id,
      });
  }
  return [...recordsById.values()] as Item[];
}

/** Applies `writes` to the results of `query`, keeping its filters and order. */
export function applyOwnerWritesToList<Name extends CollectionName>(
  query: QueryDefinition<Name>,
  records: RecordTypes[Name][],
  writes: QueuedWrite[],
  author: Member,
): RecordTypes[Name][] {
  if (writes.length === 0) return records;
  // A record read from the server has no searchTokens, and has already matched the search filter.
  const queryWithoutSearch = {
    ...query,
    filters: query.filters?.filter(([field]) => field !== 'searchTokens'),
  };
  const matches = applyOwnerWrites(records, writes, author).filter((record) =>
    matchesQuery(record, 'searchTokens' in record ? query : queryWithoutSearch),
  );
  return sortRecords(matches, query);
}
