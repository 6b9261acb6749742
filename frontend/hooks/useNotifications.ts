import type { UserNotification } from '@tonnebook/shared/records/messaging';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import { buildCommandWrite } from '../services/writeQueue/writeRequests';
import { useRecords, type RecordListState } from './data/useRecords';
import { useSubmitWrite } from './data/useSubmitWrite';

export function useNotifications(): RecordListState<UserNotification> {
  return useRecords({
    collection: 'notifications',
    filters: [['recipientId', '==', useSession().member.id]],
    orderBy: [['createdAt', 'desc']],
  });
}

export function useHasUnreadNotifications(): boolean {
  const { data } = useRecords(
    {
      collection: 'notifications',
      filters: [
        ['recipientId', '==', useSession().member.id],
        ['isRead', '==', false],
      ],
    },
    { pageSize: 1 },
  );
  return Boolean(data?.length);
}

/** Returns a function that marks one notification as read, or all of them without an id. */
export function useMarkNotificationsRead(): (notificationId?: string) => Promise<unknown> {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  return useCallback(
    (notificationId) =>
      submitWrite(
        buildCommandWrite(
          {
            collection: 'notifications',
            recordId: notificationId ?? 'all',
            label: t('messaging.notifications.writeLabel'),
          },
          'markNotificationsRead',
          { notificationId },
        ),
      ),
    [submitWrite, t],
  );
}
