import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RecordList from '../../components/data/RecordList';
import StackScreen from '../../components/layout/StackScreen';
import NotificationPermissionNotice from '../../components/notifications/NotificationPermissionNotice';
import NotificationRow from '../../components/notifications/NotificationRow';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import Notice from '../../components/ui/Notice';
import { useAction } from '../../hooks/useAction';
import {
  useHasUnreadNotifications,
  useMarkNotificationsRead,
  useNotifications,
} from '../../hooks/useNotifications';
import {
  useNotificationPermission,
  useReminderPermission,
} from '../../hooks/useReminderPermission';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const hasUnread = useHasUnreadNotifications();
  const markAllRead = useAction<[]>(useMarkNotificationsRead());
  const permission = useNotificationPermission();
  const requestPermission = useReminderPermission();

  return (
    <StackScreen
      title={t('messaging.notifications.title')}
      headerActions={
        hasUnread && (
          <IconButton
            icon="checkmark-done-outline"
            label={t('messaging.notifications.markAllRead')}
            isDisabled={markAllRead.isRunning}
            onPress={markAllRead.run}
          />
        )
      }
      hasOwnList
    >
      <RecordList
        list={notifications}
        shape="cards"
        header={
          permission === 'undetermined' ? (
            <Notice
              tone="info"
              icon="notifications-outline"
              message={t('messaging.notifications.invitation')}
              action={{ label: t('messaging.notifications.turnOn'), onPress: requestPermission }}
            />
          ) : (
            permission === 'denied' && <NotificationPermissionNotice />
          )
        }
        renderRow={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('messaging.notifications.empty.title')}
            message={t('messaging.notifications.empty.message')}
            action={{
              label: t('messaging.notifications.empty.action'),
              onPress: () => router.push('/tasks'),
            }}
          />
        }
      />
    </StackScreen>
  );
}
