import { hashKey, skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSession } from '../../contexts/SessionContext';
import type { Observer, Subscription } from '../../services/database';
import { useLatestRef } from '../useLatestRef';
import type { QueryState } from './queryState';

interface LiveQueryState<Data> extends QueryState<Data> {
  /** When the cache or the listener last supplied `data`; 0 without data. */
  updatedAt: number;
  loadMore(): void;
}

/** Feeds a Firestore listener into the persisted query cache. `subscribe: null` reads only the cache. */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  subscribe: ((observer: Observer<Data>) => Subscription) | null,
): LiveQueryState<Data> {
  const { queryClient } = useSession().workspace;
  const { data } = useQuery<Data>({ queryKey, queryFn: skipToken }, queryClient);
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<{ listenerKey: string; error: unknown }>();
  const subscriptionRef = useRef<Subscription | undefined>(undefined);
  const listenerKey = `${hashKey(queryKey)}:${subscribe !== null}:${retryCount}`;

  const startListenerRef = useLatestRef(() =>
    subscribe?.({
      onData: (value) => queryClient.setQueryData(queryKey, value),
      onError: (error) => setFailure({ listenerKey, error }),
    }),
  );

  useEffect(() => {
    const subscription = startListenerRef.current();
    subscriptionRef.current = subscription;
    return () => subscription?.unsubscribe();
  }, [listenerKey, startListenerRef]);

  return {
    data,
    updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    error: failure?.listenerKey === listenerKey ? failure.error : undefined,
    retry: useCallback(() => setRetryCount((count) => count + 1), []),
    loadMore: useCallback(() => subscriptionRef.current?.loadMore?.(), []),
  };
}
