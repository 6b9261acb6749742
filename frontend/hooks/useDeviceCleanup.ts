import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../contexts/ServicesContext';
import { removeUnreferencedFiles } from '../services/media/localFiles';
import { detachPreviousUser } from '../services/notifications/pushRegistration';
import type { SessionController } from '../services/session/SessionController';

const DETACH_RETRY_INTERVAL_MS = 30_000;

/**
 * Removes what an ended session leaves behind: its push token, notifications and local files. It
 * runs outside the signed-in layout, so it also covers a forced sign-out and one made offline.
 */
export function useDeviceCleanup(controller: SessionController): void {
  const services = useServices();
  const isRestored = useStore(controller.store, (state) => state.isRestored);
  const userId = useStore(controller.store, (state) => state.session?.member.id);

  useEffect(() => {
    if (!isRestored) return undefined;
    if (!userId) services.notifications.clearNotifications().catch(console.warn);
    removeUnreferencedFiles(services.localFiles, services.storage).catch(console.warn);

    const retryTimer = setInterval(detachToken, DETACH_RETRY_INTERVAL_MS);
    const stopRetrying = (): void => clearInterval(retryTimer);
    function detachToken(): void {
      detachPreviousUser(services, userId).then(stopRetrying, () => undefined);
    }
    detachToken();
    return stopRetrying;
  }, [services, isRestored, userId]);
}
