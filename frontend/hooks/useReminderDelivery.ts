import { buildReminderContent } from '@tonnebook/shared/notifications';
import { useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import type { LocalReminder } from '../services/notifications/notificationService';
import { isPushRegistered, registerPushToken } from '../services/notifications/pushRegistration';
import { useRecords } from './data/useRecords';
import { useIsOnline } from './useConnection';
import { useNotificationPermission } from './useReminderPermission';

/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_LOCAL_REMINDERS = 50;

type DeliveryMode = 'remote' | 'local';

function selectUpcoming<Item extends Pick<LocalReminder, 'dueAt'>>(items: Item[]): Item[] {
  return items.filter(({ dueAt }) => dueAt > Date.now()).slice(0, MAX_LOCAL_REMINDERS);
}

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

/** The reminders of the user's open tasks, overdue ones included, by due time. */
function useTaskReminders(isEnabled: boolean): LocalReminder[] | undefined {
  const {
    data: tasks,
    hasMore,
    loadMore,
  } = useRecords(
    {
      collection: 'tasks',
      filters: [
        ['assigneeId', '==', useSession().member.id],
        ['done', '==', false],
      ],
      orderBy: [['dueAt', 'asc']],
    },
    { pageSize: MAX_LOCAL_REMINDERS, isEnabled },
  );
  useEffect(() => {
    if (tasks && hasMore && selectUpcoming(tasks).length < MAX_LOCAL_REMINDERS) loadMore();
  }, [tasks, hasMore, loadMore]);
  return tasks?.map((task) => ({ ...buildReminderContent(task), dueAt: task.dueAt }));
}

/** Keeps one source of reminders on this device: the server's push, or else local notifications. */
export function useReminderDelivery(): void {
  const { notifications } = useServices();
  const mode = useDeliveryMode();
  const taskReminders = useTaskReminders(mode === 'local');
  // The server updates a task at its due time. Rescheduling then would cancel a notification that
  // the system is about to show, so the effect depends on the reminders' content alone.
  const remindersJson = mode && JSON.stringify(mode === 'remote' ? [] : taskReminders);

  useEffect(() => {
    if (!remindersJson) return;
    const reminders = JSON.parse(remindersJson) as LocalReminder[];
    notifications.replaceLocalReminders(selectUpcoming(reminders)).catch(console.warn);
  }, [notifications, remindersJson]);
}
