import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import type { Services } from '../services/createServices';
import type { PermissionState } from '../services/notifications/notificationService';

const PERMISSION_QUERY_KEY = ['notificationPermission'];
const PROMPT_STORAGE_KEY = 'hasRequestedNotifications';

/** Android and browsers allow a second prompt. The app asks once, and then points to Settings. */
async function readPermission({ notifications, storage }: Services): Promise<PermissionState> {
  const permission = await notifications.getPermission();
  const isDeclined = permission === 'undetermined' && (await storage.getItem(PROMPT_STORAGE_KEY));
  return isDeclined ? 'denied' : permission;
}

/** The permission, read again whenever the user returns to the app. */
export function useNotificationPermission(): PermissionState | undefined {
  const services = useServices();
  const { data, refetch } = useQuery(
    {
      queryKey: PERMISSION_QUERY_KEY,
      queryFn: () => readPermission(services),
      meta: { isPersisted: false },
    },
    useSession().workspace.queryClient,
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
  return data;
}

/** Returns a function that shows the system's permission prompt the first time. It never throws. */
export function useReminderPermission(): () => Promise<void> {
  const services = useServices();
  const { queryClient } = useSession().workspace;

  async function requestPermission(): Promise<void> {
    if ((await readPermission(services)) !== 'undetermined') return;
    await services.notifications.requestPermission();
    await services.storage.setItem(PROMPT_STORAGE_KEY, 'true');
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
  }

  return () => requestPermission().catch(console.warn);
}
