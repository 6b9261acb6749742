import type { QueryClient } from '@tanstack/react-query';
import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import { idSchema } from '@tonnebook/shared/fieldSchemas';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import type { RecordAddress, RecordPages } from '../../services/database';
import {
  applyOwnerWrites,
  selectWaitingOwnerWrites,
} from '../../services/writeQueue/pendingRecords';
import type { QueryState } from './queryState';
import { useLiveQuery } from './useLiveQuery';
import { useQueuedWrites } from './useQueuedWrites';

/** Returns the record's newest copy in a list that was cached after `minUpdatedAt`. */
function findInCachedLists<Name extends CollectionName>(
  queryClient: QueryClient,
  { collection, recordId }: RecordAddress<Name>,
  minUpdatedAt: number,
): RecordTypes[Name] | undefined {
  return queryClient
    .getQueriesData<RecordPages<RecordTypes[Name]>>({
      queryKey: ['records', collection],
      predicate: (query) => query.state.dataUpdatedAt > minUpdatedAt,
    })
    .flatMap(([, pages]) => pages?.records.filter((record) => record.id === recordId) ?? [])
    .sort((first, second) => second.version - first.version)[0];
}

/**
 * A live, cached record, with the user's unsent writes applied. `data` is `null` when `id` is
 * absent, or when the record does not exist or is hidden from the user.
 */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): QueryState<RecordTypes[Name] | null> {
  const { database } = useServices();
  const { member, workspace } = useSession();
  const recordId = idSchema.safeParse(id).data;
  const writes = useQueuedWrites((queued) =>
    selectWaitingOwnerWrites(queued, collection).filter((write) => write.recordId === recordId),
  );
  // The rules end a Trader's listener on a document that does not exist yet.
  const isAwaitingCreation = writes.some((write) => write.payload.type === 'create');

  const { data, updatedAt, error, retry } = useLiveQuery<RecordTypes[Name] | null>(
    ['record', collection, recordId],
    recordId && !isAwaitingCreation
      ? (observer) =>
          database.subscribeToRecord(member.tenantId, { collection, recordId }, observer)
      : null,
  );
  const record = useMemo(() => {
    if (!recordId) return null;
    const stored =
      findInCachedLists(workspace.queryClient, { collection, recordId }, updatedAt) ?? data;
    return applyOwnerWrites(stored ? [stored] : [], writes, member)[0] ?? stored;
  }, [workspace, collection, recordId, updatedAt, data, writes, member]);

  return { data: record, error, retry };
}
