import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasUnreadNotifications } from '../../hooks/useNotifications';
import IconButton from '../ui/IconButton';

export default function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const hasUnread = useHasUnreadNotifications();
  return (
    <IconButton
      icon="notifications-outline"
      label={t(hasUnread ? 'messaging.notifications.bellUnread' : 'messaging.notifications.title')}
      hasIndicator={hasUnread}
      onPress={() => router.push('/notifications')}
    />
  );
}
