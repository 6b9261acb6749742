import { formatDateTime } from '@tonnebook/shared/format';
import type { NotificationLink, UserNotification } from '@tonnebook/shared/records/messaging';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { useQueuedWrites } from '../../hooks/data/useQueuedWrites';
import { useAction } from '../../hooks/useAction';
import { useMarkNotificationsRead } from '../../hooks/useNotifications';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Column from '../ui/Column';
import type { IconName } from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';
import { openNotificationLink } from './openNotificationLink';

const APPEARANCES: Record<NotificationLink['collection'] | 'none', { icon: IconName; tone: Tone }> =
  {
    leads: { icon: 'people-outline', tone: 'info' },
    customers: { icon: 'business-outline', tone: 'info' },
    tasks: { icon: 'alarm-outline', tone: 'warning' },
    offers: { icon: 'images-outline', tone: 'copper' },
    quotations: { icon: 'pricetag-outline', tone: 'violet' },
    contracts: { icon: 'document-text-outline', tone: 'primary' },
    shipments: { icon: 'boat-outline', tone: 'copper' },
    receivables: { icon: 'cash-outline', tone: 'primary' },
    emailLogs: { icon: 'mail-outline', tone: 'danger' },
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
    if (link) openNotificationLink(link);
    if (isUnread) await markRead(id);
  });

  return (
    <Card onPress={link || isUnread ? open.run : undefined}>
      <Row gap="md">
        <IconCircle {...APPEARANCES[link?.collection ?? 'none']} />
        <Column gap="xs" isFlexible>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption">{body}</AppText>
          <Row isSpread isWrapping>
            <AppText variant="small" color="muted">
              {formatDateTime(createdAt)}
            </AppText>
            {isUnread && <Badge label={t('messaging.notifications.unread')} tone="primary" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
