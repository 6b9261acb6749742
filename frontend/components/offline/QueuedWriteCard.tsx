import { formatDateTime } from '@tonnebook/shared/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedWriteActions } from '../../hooks/useQueuedWriteActions';
import { translateErrorCode } from '../../services/errorMessages';
import type { QueuedWrite } from '../../services/writeQueue/writeRequests';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';

type Props = {
  write: QueuedWrite;
  /** Offers Discard for a waiting write too. A rejected write always has its actions. */
  canDiscardWaiting?: boolean;
};

export default function QueuedWriteCard({ write, canDiscardWaiting }: Props): ReactElement {
  const { t } = useTranslation();
  const { editWrite, retryWrite, discardWrite } = useQueuedWriteActions(write);
  const { rejection } = write;
  const tone = rejection ? 'danger' : 'warning';
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={rejection ? 'alert-circle-outline' : 'time-outline'} tone={tone} />
        <Column gap="xs" isFlexible>
          <AppText variant="bodyStrong">{write.label}</AppText>
          <Row isSpread isWrapping>
            <AppText variant="caption" color="muted">
              {formatDateTime(write.queuedAt)}
            </AppText>
            <Badge label={t(rejection ? 'offline.rejected' : 'offline.waiting')} tone={tone} />
          </Row>
        </Column>
      </Row>
      {rejection && (
        <AppText variant="caption" color="danger">
          {translateErrorCode(rejection.code, rejection.parameters)}
        </AppText>
      )}
      {(rejection !== null || canDiscardWaiting) && (
        <Row>
          {rejection && write.form && (
            <Button
              label={t('common.edit')}
              variant="secondary"
              isCompact
              isFlexible
              onPress={editWrite}
            />
          )}
          {rejection && (
            <Button
              label={t('common.retry')}
              variant="secondary"
              isCompact
              isFlexible
              onPress={retryWrite}
            />
          )}
          <Button
            label={t('offline.discard')}
            variant="dangerText"
            isCompact
            isFlexible
            onPress={discardWrite}
          />
        </Row>
      )}
    </Card>
  );
}
