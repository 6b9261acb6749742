import { buildReminderContent } from '@tonnebook/shared/notifications';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { isPushRegistered, registerPushToken } from '../services/notifications/pushRegistration';
import { useRecords } from './data/useRecords';
import { useIsOnline } from './useConnection';
import { useNotificationPermission } from './useReminderPermission';

/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_LOCAL_REMINDERS = 50;

type DeliveryMode = 'remote' | 'local';

/** Attaches the push token when it can, and returns the mode; `undefined` without permission. */
function useDeliveryMode(): DeliveryMode | undefined {
  const services = useServices();
  const userId = useSession().member.id;
  const isOnline = useIsOnline();
  const isGranted = useNotificationPermission() === 'granted';
  const [mode, setMode] = useState<DeliveryMode>();

  useEffect(() => {
    async function updateMode(): Promise<void> {
      // After a failure the device keeps its mode, and tries again when it reconnects or restarts.
      if (isOnline) await registerPushToken(services, userId).catch(() => undefined);
      setMode((await isPushRegistered(services, userId)) ? 'remote' : 'local');
    }
    if (isGranted) void updateMode();
  }, [services, userId, isGranted, isOnline]);

  return isGranted ? mode : undefined;
}

/** Keeps one source of reminders on this device: the server's push, or else local notifications. */
export function useReminderDelivery(): void {
  const { notifications } = useServices();
  const mode = useDeliveryMode();
  const pendingTasks = useRecords(
    {
      collection: 'tasks',
      filters: [
        ['assigneeId', '==', useSession().member.id],
        ['done', '==', false],
        ['isReminderPending', '==', true],
      ],
      orderBy: [['dueAt', 'asc']],
    },
    { pageSize: MAX_LOCAL_REMINDERS, isEnabled: mode === 'local' },
  ).data;

  useEffect(() => {
    const tasks = mode === 'remote' ? [] : pendingTasks;
    if (!mode || !tasks) return;
    const reminders = tasks
      .filter((task) => task.dueAt > Date.now())
      .slice(0, MAX_LOCAL_REMINDERS)
      .map((task) => ({ ...buildReminderContent(task), dueAt: task.dueAt }));
    notifications.replaceLocalReminders(reminders).catch(console.warn);
  }, [notifications, mode, pendingTasks]);
}
