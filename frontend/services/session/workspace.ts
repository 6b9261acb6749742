import type { QueryClient } from '@tanstack/react-query';
import type { SessionProfile } from '@tonnebook/shared/commands/session';
import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand/vanilla';
import { openPersistedCache } from '../cache';
import type { Services } from '../createServices';
import { openDraftStore, type DraftStore } from '../drafts';
import { sendWrite } from '../writeQueue/sendWrite';
import { WriteQueue } from '../writeQueue/WriteQueue';
import { createConnection, FIRST_RESPONSE_TIMEOUT_MS, type ConnectionState } from './connection';

/** The local state of one signed-in user in one role. */
export interface Workspace {
  id: string;
  queryClient: QueryClient;
  drafts: DraftStore;
  writeQueue: WriteQueue;
  connectionStore: StoreApi<ConnectionState>;
  /** Starts the listeners and the write queue. Returns the function that stops them. */
  start(listeners: WorkspaceListeners): () => void;
}

interface WorkspaceListeners {
  onProfileChange(change: Partial<SessionProfile>): void;
  /** The member's role, status or sessions changed, or the company is no longer readable. */
  onAccessChange(): void;
}

/** Refetches aggregations and command results, which have no listener of their own. */
export function invalidateFetchedQueries(queryClient: QueryClient): void {
  for (const queryType of ['aggregate', 'command'])
    void queryClient.invalidateQueries({ queryKey: [queryType] });
}

/** Reads only device storage, so screens can render before Auth or the network answers. */
export async function openWorkspace(
  services: Services,
  { member }: SessionProfile,
): Promise<Workspace> {
  const { storage, database, network } = services;
  const { id: userId, tenantId } = member;
  const [cache, drafts] = await Promise.all([
    openPersistedCache(storage, userId),
    openDraftStore(storage, userId),
  ]);
  const writeQueue = await WriteQueue.open({
    storage,
    userId,
    async sendWrite(write) {
      await sendWrite(services, { tenantId, userId }, write);
      invalidateFetchedQueries(cache.queryClient);
    },
  });
  const connection = createConnection(cache.lastSavedAt);

  function startListeners({ onProfileChange, onAccessChange }: WorkspaceListeners): () => void {
    connection.setServerReachable(false, FIRST_RESPONSE_TIMEOUT_MS);
    const stopFunctions = [
      cache.stopPersisting,
      () => writeQueue.closeQueue(),
      connection.store.subscribe((state, previousState) => {
        if (!state.isOnline || previousState.isOnline) return;
        writeQueue.resumeSending();
        invalidateFetchedQueries(cache.queryClient);
      }),
      network.subscribe((isConnected) => {
        connection.setNetworkConnected(isConnected);
        if (isConnected) writeQueue.resumeSending();
        else writeQueue.pauseSending();
      }),
      database.subscribeToRecord(
        tenantId,
        { collection: 'members', recordId: userId },
        {
          onData(latest) {
            connection.setServerReachable(true);
            const hasSameAccess =
              latest?.active &&
              latest.role === member.role &&
              latest.sessionsValidAfter === member.sessionsValidAfter;
            if (hasSameAccess) onProfileChange({ member: latest });
            else onAccessChange();
          },
          onDisconnected: () => connection.setServerReachable(false),
          onError: onAccessChange,
        },
      ).unsubscribe,
      database.subscribeToRecord(
        tenantId,
        { collection: 'tenants', recordId: tenantId },
        {
          onData: (tenant) =>
            tenant?.deletionDueAt === null ? onProfileChange({ tenant }) : onAccessChange(),
          onError: onAccessChange,
        },
      ).unsubscribe,
    ];
    return () => stopFunctions.forEach((stopListener) => stopListener());
  }

  return {
    id: randomUUID(),
    queryClient: cache.queryClient,
    drafts,
    writeQueue,
    connectionStore: connection.store,
    start: startListeners,
  };
}
