import { formatDateTime } from '@tonnebook/shared/format';
import type { EmailLog } from '@tonnebook/shared/records/messaging';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import StatusBadge from '../ui/StatusBadge';

type Props = { email: EmailLog; senderName: string };

export default memo(function EmailLogRow({ email, senderName }: Props): ReactElement {
  return (
    <Card onPress={() => router.push(`/email-log/${email.id}`)}>
      <Column gap="xs">
        <Row>
          <Column isFlexible>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {email.to}
            </AppText>
          </Column>
          <StatusBadge status={email.status} />
        </Row>
        <AppText numberOfLines={2}>{email.subject}</AppText>
        <Row>
          <Column isFlexible>
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {[formatDateTime(email.createdAt), senderName].filter(Boolean).join(' · ')}
            </AppText>
          </Column>
          {email.attachmentNames.length > 0 && (
            <Icon name="attach-outline" size={18} color="muted" />
          )}
        </Row>
      </Column>
    </Card>
  );
});
