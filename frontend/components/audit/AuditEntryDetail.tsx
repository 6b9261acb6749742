import { formatDateTime } from '@tonnebook/shared/format';
import type { AuditEntry } from '@tonnebook/shared/records/audit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useAuditContext } from '../../hooks/useAuditLog';
import { findRecordPath } from '../../services/audit/entrySubjects';
import { listFieldChanges } from '../../services/audit/fieldChanges';
import StackScreen from '../layout/StackScreen';
import Button from '../ui/Button';
import Card from '../ui/Card';
import DetailRow from '../ui/DetailRow';
import Notice from '../ui/Notice';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import AuditEntryHeading from './AuditEntryHeading';
import FieldChangeRow from './FieldChangeRow';

type Props = { entry: AuditEntry };

export default function AuditEntryDetail({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const context = useAuditContext();
  const recordPath = findRecordPath(entry, useSession().member.role);
  const changes = listFieldChanges(entry, context);
  return (
    <StackScreen
      title={t('team.audit.entryTitle')}
      footer={
        recordPath !== undefined && (
          <Button label={t('team.audit.openRecord')} onPress={() => router.navigate(recordPath)} />
        )
      }
    >
      <Card>
        <AuditEntryHeading entry={entry} context={context} />
      </Card>
      <RowGroup>
        <DetailRow label={t('team.audit.actor')} value={context.getMemberName(entry.userId)} />
        <DetailRow label={t('team.audit.time')} value={formatDateTime(entry.createdAt)} />
      </RowGroup>
      <SectionTitle title={t(`team.audit.section.${entry.action}`)} />
      {changes.length === 0 ? (
        <Notice tone="neutral" message={t('team.audit.noVisibleChange')} />
      ) : (
        <RowGroup>
          {changes.map((change) =>
            entry.action === 'update' ? (
              <FieldChangeRow key={change.key} change={change} />
            ) : (
              <DetailRow
                key={change.key}
                label={change.label}
                value={change.after || change.before}
              />
            ),
          )}
        </RowGroup>
      )}
    </StackScreen>
  );
}
