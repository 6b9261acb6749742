import { formatDateTime } from '@tonnebook/shared/format';
import type { EmailLog } from '@tonnebook/shared/records/messaging';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetryEmail } from '../../hooks/useEmails';
import { useMemberNames } from '../../hooks/useMembers';
import { openRecord } from '../../utils/navigation';
import StackScreen from '../layout/StackScreen';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import DetailRow from '../ui/DetailRow';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import StatusBadge from '../ui/StatusBadge';
import AttachmentRow from './AttachmentRow';

type Props = { email: EmailLog };

export default function EmailLogDetail({ email }: Props): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  const retry = useRetryEmail(email.id);
  const { status, failure, nextAttemptAt, relatedCollection, relatedId } = email;
  const canRetry = status === 'Failed' && email.retryExpiresAt !== null;

  function describeNextStep(): string {
    if (!canRetry) return t('messaging.log.noRetry');
    if (nextAttemptAt === null) return t('messaging.log.manualRetry');
    return t('messaging.log.automaticRetry', { time: formatDateTime(nextAttemptAt) });
  }

  return (
    <StackScreen
      title={t('messaging.log.detailTitle')}
      footer={
        (canRetry || retry.isRunning) && (
          <Button
            label={t('common.retry')}
            icon="refresh-outline"
            isLoading={retry.isRunning}
            onPress={retry.run}
          />
        )
      }
    >
      <Card>
        <Row>
          <Column isFlexible>
            <AppText variant="caption" color="muted">
              {formatDateTime(email.createdAt)}
            </AppText>
          </Column>
          <StatusBadge status={status} />
        </Row>
        <AppText variant="heading" selectable>
          {email.subject}
        </AppText>
        <AppText color="muted" selectable>
          {t('messaging.log.recipient', { email: email.to })}
        </AppText>
      </Card>
      {status === 'Queued' && <Notice tone="info" message={t('messaging.log.sending')} />}
      {status === 'Failed' && failure && (
        <Notice
          tone="danger"
          message={`${t(`messaging.log.failure.${failure}`)} ${describeNextStep()}`}
        />
      )}

      <RowGroup>
        <DetailRow label={t('messaging.log.sender')} value={getMemberName(email.senderId)} />
        {email.sentAt !== null && (
          <DetailRow label={t('messaging.log.sentAt')} value={formatDateTime(email.sentAt)} />
        )}
        {email.attemptCount > 1 && (
          <DetailRow label={t('messaging.log.attemptCount')} value={String(email.attemptCount)} />
        )}
        {relatedCollection && relatedId !== null && (
          <ListRow
            leading={<IconCircle icon="link-outline" tone="primary" />}
            title={t(`messaging.log.openRelated.${relatedCollection}`)}
            onPress={() => openRecord({ collection: relatedCollection, id: relatedId })}
          />
        )}
      </RowGroup>

      <SectionTitle title={t('messaging.fields.body')} />
      <Card>
        <AppText color={email.body === null ? 'muted' : 'text'} selectable>
          {email.body ?? t('messaging.log.secretBody')}
        </AppText>
        {email.attachmentNames.map((fileName) => (
          <AttachmentRow key={fileName} fileName={fileName} />
        ))}
      </Card>
    </StackScreen>
  );
}
