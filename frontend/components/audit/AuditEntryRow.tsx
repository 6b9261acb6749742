import { formatDateTime } from '@tonnebook/shared/format';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listFieldChanges } from '../../services/audit/fieldChanges';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import AuditEntryHeading, { type AuditEntryProps } from './AuditEntryHeading';

export default memo(function AuditEntryRow({ entry, context }: AuditEntryProps): ReactElement {
  const { t } = useTranslation();
  const [change, ...otherChanges] =
    entry.action === 'update' ? listFieldChanges(entry, context) : [];
  return (
    <Card onPress={() => router.push(`/audit-log/${entry.id}`)}>
      <AuditEntryHeading entry={entry} context={context} />
      {change && (
        <Column>
          <AppText numberOfLines={2}>
            {t(change.before ? 'team.audit.changeSummary' : 'team.audit.additionSummary', {
              ...change,
              after: change.after || t('team.audit.emptyValue'),
            })}
          </AppText>
          {otherChanges.length > 0 && (
            <AppText variant="caption" color="muted">
              {t('team.audit.moreChanges', { count: otherChanges.length })}
            </AppText>
          )}
        </Column>
      )}
      <Row gap="xs" isSpread isWrapping>
        <AppText variant="label" color="muted">
          {t('team.audit.byActor', { name: context.getMemberName(entry.userId) })}
        </AppText>
        <AppText variant="caption" color="muted" isNumeric>
          {formatDateTime(entry.createdAt)}
        </AppText>
      </Row>
    </Card>
  );
});
