import { isTaskOverdue } from '@tonnebook/shared/crm/taskSchedule';
import type { Task } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../hooks/useClock';
import { formatRelativeDayTime } from '../../services/relativeDates';
import AppText from '../ui/AppText';

type Props = { task: Task };

export default function TaskDueText({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const time = formatRelativeDayTime(task.completedAt ?? task.dueAt, now);
  if (isTaskOverdue(task, now)) {
    return (
      <AppText variant="caption" color="danger">
        {t('crm.tasks.overdueSince', { time })}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="muted">
      {task.done ? t('crm.tasks.doneAt', { time }) : time}
    </AppText>
  );
}
