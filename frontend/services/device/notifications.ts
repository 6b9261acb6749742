import { idSchema } from '@tonnebook/shared/fieldSchemas';
import { NOTIFICATION_CHANNEL_ID, notificationLinkSchema } from '@tonnebook/shared/notifications';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import * as z from 'zod';
import { i18n } from '../i18n';
import type {
  LocalReminder,
  NotificationService,
  PermissionState,
} from '../notifications/notificationService';

const tapSchema = z.object({
  link: notificationLinkSchema.nullable().catch(null),
  notificationId: idSchema.optional(),
});

/** Android needs the channel before it shows the prompt or issues a token. On iOS this is a no-op. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: i18n.t('messaging.notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports `denied` before the first prompt, so `canAskAgain` decides. */
function getPermissionState({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleReminders(reminders: LocalReminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createChannel();
  for (const { title, body, link, dueAt } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { link }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: NOTIFICATION_CHANNEL_ID,
      },
    });
  }
}

export function createDeviceNotifications(): NotificationService {
  let lastScheduling = Promise.resolve();

  /** Calls run in order, because interleaved calls would schedule a reminder twice. */
  function replaceLocalReminders(reminders: LocalReminder[]): Promise<void> {
    lastScheduling = lastScheduling.catch(() => undefined).then(() => scheduleReminders(reminders));
    return lastScheduling;
  }

  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },

    openSettings: () => Linking.openSettings(),

    async getPushToken() {
      const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
      if (!projectId) return null;
      await createChannel();
      return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
    },

    replaceLocalReminders,

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const tap = tapSchema.safeParse(response.notification.request.content.data).data;
        if (tap) listener(tap);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async clearNotifications() {
      await replaceLocalReminders([]);
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
