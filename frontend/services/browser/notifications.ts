import type {
  LocalReminder,
  NotificationService,
  NotificationTap,
  PermissionState,
} from '../notifications/notificationService';

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** A browser has no push token. It shows reminders while a Tonnebook tab is open. */
export function createBrowserNotifications(): NotificationService {
  const tapListeners = new Set<(tap: NotificationTap) => void>();
  let timers: ReturnType<typeof setTimeout>[] = [];

  async function getPermission(): Promise<PermissionState> {
    if (!('Notification' in window)) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  }

  function showReminder({ title, body, link }: LocalReminder): void {
    // Notifications with one tag replace each other, so several open tabs show one.
    new Notification(title, { body, tag: link?.id }).addEventListener('click', () => {
      window.focus();
      tapListeners.forEach((listener) => listener({ link }));
    });
  }

  async function replaceLocalReminders(reminders: LocalReminder[]): Promise<void> {
    timers.forEach(clearTimeout);
    timers = reminders
      .filter(({ dueAt }) => dueAt - Date.now() <= MAX_TIMER_DELAY_MS)
      .map((reminder) => setTimeout(() => showReminder(reminder), reminder.dueAt - Date.now()));
  }

  return {
    getPermission,
    requestPermission: () => Notification.requestPermission(),
    getPushToken: async () => null,
    replaceLocalReminders,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
    clearNotifications: () => replaceLocalReminders([]),
  };
}
