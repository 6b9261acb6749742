import type { AuditEntry } from '@tonnebook/shared/records/audit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import { getRecordName, getRecordTypeName } from '../../services/audit/entrySubjects';
import type { AuditContext } from '../../services/audit/fieldChanges';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import type { IconName } from '../ui/Icon';
import IconCircle from '../ui/IconCircle';
import Row from '../ui/Row';

const ACTION_STYLES: Record<AuditEntry['action'], { icon: IconName; tone: Tone }> = {
  create: { icon: 'add-outline', tone: 'primary' },
  update: { icon: 'create-outline', tone: 'info' },
  delete: { icon: 'trash-outline', tone: 'danger' },
};

export type AuditEntryProps = { entry: AuditEntry; context: AuditContext };

export default function AuditEntryHeading({ entry, context }: AuditEntryProps): ReactElement {
  const { t } = useTranslation();
  const typeName = getRecordTypeName(entry.entity);
  return (
    <Row gap="md">
      <IconCircle {...ACTION_STYLES[entry.action]} />
      <Column isFlexible>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getRecordName(entry, context) || typeName}
        </AppText>
        <AppText variant="caption" color="muted">
          {`${typeName} · ${t(`team.audit.action.${entry.action}`)}`}
        </AppText>
      </Column>
    </Row>
  );
}
