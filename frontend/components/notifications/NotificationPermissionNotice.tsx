import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useNotificationPermission } from '../../hooks/useReminderPermission';
import Notice from '../ui/Notice';

/** Renders only while the notification permission is denied. */
export default function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { openSettings } = useServices().notifications;
  if (useNotificationPermission() !== 'denied') return null;
  return (
    <Notice
      icon="notifications-off-outline"
      message={t('messaging.notifications.denied')}
      action={openSettings && { label: t('common.openSettings'), onPress: openSettings }}
    />
  );
}
