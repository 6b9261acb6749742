import type { Instant } from '@tonnebook/shared/values';
import { createStore, type StoreApi } from 'zustand/vanilla';

// Firestore also reports a brief disconnection when it renews its stream or its token.
const DISCONNECTION_GRACE_MS = 2_000;
// On a stalled network Auth blocks at start-up for 30 s or more, and Firestore reports nothing.
export const FIRST_RESPONSE_TIMEOUT_MS = 8_000;

export interface ConnectionState {
  isOnline: boolean;
  /** While offline, the age of the cached data. */
  lastOnlineAt: Instant | undefined;
}

interface Connection {
  store: StoreApi<ConnectionState>;
  setNetworkConnected(isConnected: boolean): void;
  /** Detects a network that accepts connections and never answers. */
  setServerReachable(isReachable: boolean, delayMs?: number): void;
}

export function createConnection(lastSavedAt: Instant | undefined): Connection {
  const store = createStore<ConnectionState>(() => ({ isOnline: true, lastOnlineAt: lastSavedAt }));
  let isNetworkConnected = true;
  let serverState: 'unknown' | 'reachable' | 'unreachable' = 'unknown';
  let graceTimer: ReturnType<typeof setTimeout> | undefined;

  function applyChange(change: () => void): void {
    const wasLive = isNetworkConnected && serverState === 'reachable';
    change();
    store.setState({
      isOnline: isNetworkConnected && serverState !== 'unreachable',
      ...(wasLive && { lastOnlineAt: Date.now() }),
    });
  }

  return {
    store,
    setNetworkConnected: (isConnected) => applyChange(() => (isNetworkConnected = isConnected)),
    setServerReachable(isReachable, delayMs = DISCONNECTION_GRACE_MS) {
      clearTimeout(graceTimer);
      if (isReachable) applyChange(() => (serverState = 'reachable'));
      else graceTimer = setTimeout(() => applyChange(() => (serverState = 'unreachable')), delayMs);
    },
  };
}
