import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useMarkNotificationsRead } from '../../hooks/useNotifications';
import { useReminderDelivery } from '../../hooks/useReminderDelivery';
import { openNotificationLink } from './openNotificationLink';

/** Delivers reminders and opens tapped notifications. Mount it once, after the signed-in stack. */
export default function NotificationRuntime(): null {
  const { notifications } = useServices();
  const markRead = useMarkNotificationsRead();
  useReminderDelivery();

  useEffect(
    () =>
      notifications.subscribeToTaps(({ link, notificationId }) => {
        if (link) openNotificationLink(link);
        else router.push('/notifications');
        if (notificationId) markRead(notificationId).catch(console.warn);
      }),
    [notifications, markRead],
  );

  return null;
}
