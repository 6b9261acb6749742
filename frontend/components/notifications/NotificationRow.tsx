import { formatDateTime } from '@tonnebook/shared/format';
import type { RecordLink } from '@tonnebook/shared/records/base';
import type { UserNotification } from '@tonnebook/shared/records/messaging';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useQueuedWrites } from '../../hooks/data/useQueuedWrites';
import { useAction } from '../../hooks/useAction';
import { useMarkNotificationsRead } from '../../hooks/useNotifications';
import { openRecord } from '../../utils/navigation';
import Badge from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';

const APPEARANCES: Record<RecordLink['collection'] | 'none', { icon: IconName; tone: Tone }> = {
  leads: { icon: 'people-outline', tone: 'info' },
  customers: { icon: 'business-outline', tone: 'info' },
  tasks: { icon: 'alarm-outline', tone: 'warning' },
  offers: { icon: 'images-outline', tone: 'copper' },
  quotations: { icon: 'pricetag-outline', tone: 'violet' },
  contracts: { icon: 'document-text-outline', tone: 'primary' },
  shipments: { icon: 'boat-outline', tone: 'copper' },
  receivables: { icon: 'cash-outline', tone: 'primary' },
  none: { icon: 'notifications-outline', tone: 'violet' },
};

type Props = { notification: UserNotification };

export default memo(function NotificationRow({ notification }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, link, title, body, createdAt } = notification;
  const markRead = useMarkNotificationsRead();
  const queuedWrites = useQueuedWrites((writes) => writes.filter((write) => write.recordId === id));
  const isUnread = !notification.isRead && queuedWrites.length === 0;
  const open = useAction(async () => {
    if (link) openRecord(link);
    if (isUnread) await markRead(id);
  });

  return (
    <ListRow
      leading={<IconCircle {...APPEARANCES[link?.collection ?? 'none']} />}
      title={title}
      subtitle={`${body}\n${formatDateTime(createdAt)}`}
      trailing={isUnread && <Badge label={t('messaging.notifications.unread')} tone="primary" />}
      hasChevron={link !== null && !isUnread}
      onPress={link || isUnread ? open.run : undefined}
    />
  );
});
