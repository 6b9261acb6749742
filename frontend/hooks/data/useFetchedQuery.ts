import { hashKey, useQuery, type QueryKey } from '@tanstack/react-query';
import type { CollectionName } from '@tonnebook/shared/collections';
import { restrictQueryToViewer } from '@tonnebook/shared/permissions';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import type { Subscription } from '../../services/database';
import { useIsOnline } from '../useConnection';
import { useLatestRef } from '../useLatestRef';
import type { QueryState } from './queryState';

// An import or a command writes several documents in quick succession.
const REFETCH_DELAY_MS = 300;

interface FetchedQueryOptions<Data> {
  queryKey: QueryKey;
  fetchData(): Promise<Data>;
  /** A change to any visible record of these collections refetches the query. */
  watchedCollections?: readonly CollectionName[];
  /** False keeps the result out of device storage, as KYC data and signed URLs require. */
  isPersisted?: boolean;
  isEnabled?: boolean;
}

/** A query without a listener. It refetches on screen focus, on reconnection and on changes. */
export function useFetchedQuery<Data>({
  queryKey,
  fetchData,
  watchedCollections = [],
  isPersisted = true,
  isEnabled = true,
}: FetchedQueryOptions<Data>): QueryState<Data> {
  const { database } = useServices();
  const { member, workspace } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isActive = isEnabled && isFocused && isOnline;
  const { data, error, refetch } = useQuery(
    {
      queryKey,
      queryFn: fetchData,
      enabled: isActive,
      meta: { isPersisted },
      gcTime: isPersisted ? Infinity : 0,
    },
    workspace.queryClient,
  );

  const watchCollectionsRef = useLatestRef((onChange: () => void): Subscription[] =>
    watchedCollections.map((collection) => {
      const latestWriteQuery = restrictQueryToViewer(
        { collection, orderBy: [['updatedAt', 'desc']] },
        member,
      );
      let previousWrite: string | undefined;
      return database.subscribeToRecords(member.tenantId, latestWriteQuery, 1, {
        onData({ records: [record] }) {
          const latestWrite = `${record?.id}:${record?.updatedAt}`;
          if (previousWrite && previousWrite !== latestWrite) onChange();
          previousWrite = latestWrite;
        },
        onError: onChange,
      });
    }),
  );

  const watchKey = hashKey(watchedCollections);
  useEffect(() => {
    if (!isActive) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const subscriptions = watchCollectionsRef.current(() => {
      clearTimeout(timer);
      timer = setTimeout(() => void refetch(), REFETCH_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
  }, [isActive, watchKey, watchCollectionsRef, refetch]);

  return { data, error: error ?? undefined, retry: () => void refetch() };
}
