import { isClosedStatus } from '@tonnebook/shared/crm/leads';
import { isTaskOverdue } from '@tonnebook/shared/crm/taskSchedule';
import type { Lead } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../hooks/data/useRecords';
import { useCurrentMinute } from '../../hooks/useClock';
import { buildOpenTasksQuery } from '../../hooks/useTasks';
import { formatRelativeDay } from '../../services/relativeDates';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

type Props = { lead: Lead };

/** When the lead's earliest open task is due. Only mounted rows read theirs, one document each. */
export default function NextFollowUp({ lead }: Props): ReactElement | null {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const tasks = useRecords(buildOpenTasksQuery({ linkedId: lead.id }), { pageSize: 1 }).data;
  const task = tasks?.[0];

  if (!task) {
    if (!tasks || isClosedStatus(lead.status)) return null;
    return (
      <AppText variant="small" color="muted" style={styles.trailing}>
        {t('crm.leads.followUp.none')}
      </AppText>
    );
  }
  const isOverdue = isTaskOverdue(task, now);
  const color = isOverdue ? 'danger' : 'text';
  return (
    <Row gap="xs" style={styles.trailing}>
      <Icon name="alarm-outline" size={14} color={color} />
      <AppText variant="smallStrong" color={color}>
        {isOverdue ? t('crm.leads.followUp.overdue') : formatRelativeDay(task.dueAt, now)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ trailing: { marginLeft: 'auto' } });
