import type { CollectionName, RecordTypes } from '@tonnebook/shared/collections';
import { restrictQueryToViewer } from '@tonnebook/shared/permissions';
import type { QueryDefinition } from '@tonnebook/shared/query';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import type { RecordPages } from '../../services/database';
import {
  applyOwnerWritesToList,
  selectWaitingOwnerWrites,
} from '../../services/writeQueue/pendingRecords';
import type { QueryState } from './queryState';
import { useLiveQuery } from './useLiveQuery';
import { useQueuedWrites } from './useQueuedWrites';

const DEFAULT_PAGE_SIZE = 20;

export interface RecordListState<Item> extends QueryState<Item[]> {
  collection: CollectionName;
  hasMore: boolean;
  loadMore(): void;
}

interface RecordListOptions {
  pageSize?: number;
  /** False starts no listener. */
  isEnabled?: boolean;
}

/** A live, paginated, cached list. It adds a Trader's owner filter and the user's unsent writes. */
export function useRecords<Name extends CollectionName>(
  definition: QueryDefinition<Name>,
  { pageSize = DEFAULT_PAGE_SIZE, isEnabled = true }: RecordListOptions = {},
): RecordListState<RecordTypes[Name]> {
  const { database } = useServices();
  const { member } = useSession();
  // Callers build `definition` during render; its JSON gives it a stable identity.
  const queryJson = JSON.stringify(restrictQueryToViewer(definition, member));
  const query = useMemo(() => JSON.parse(queryJson) as QueryDefinition<Name>, [queryJson]);
  const { collection } = query;

  const { data, error, retry, loadMore } = useLiveQuery<RecordPages<RecordTypes[Name]>>(
    ['records', collection, query, pageSize],
    isEnabled
      ? (observer) => database.subscribeToRecords(member.tenantId, query, pageSize, observer)
      : null,
  );
  const writes = useQueuedWrites((queued) => selectWaitingOwnerWrites(queued, collection));
  const records = useMemo(() => {
    const merged = applyOwnerWritesToList(query, data?.records ?? [], writes, member);
    return data || merged.length > 0 ? merged : undefined;
  }, [query, data, writes, member]);

  return { collection, data: records, error, retry, hasMore: data?.hasMore ?? false, loadMore };
}
