import { listDueChoices } from '@tonnebook/shared/crm/taskSchedule';
import type { Task } from '@tonnebook/shared/records/crm';
import type { Instant } from '@tonnebook/shared/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../hooks/useClock';
import { formatRelativeDayTime } from '../../services/relativeDates';
import ActionSheet from '../ui/ActionSheet';

const PRESET_ICONS = {
  oneHour: 'time-outline',
  nextDay: 'sunny-outline',
  threeDays: 'play-forward-outline',
  nextWeek: 'calendar-outline',
} as const;

type Props = { task: Task; onSnooze(dueAt: Instant): void; onClose(): void };

export default function SnoozeSheet({ task, onSnooze, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  // Counting from the later instant means that a snooze never makes a task due earlier.
  const actions = listDueChoices(Math.max(now, task.dueAt)).map(({ preset, dueAt }) => ({
    label: t(`crm.tasks.snoozePreset.${preset}`),
    description: formatRelativeDayTime(dueAt, now),
    icon: PRESET_ICONS[preset],
    onPress: () => onSnooze(dueAt),
  }));
  return (
    <ActionSheet
      title={t('crm.tasks.snoozeTitle', { title: task.title })}
      actions={actions}
      onClose={onClose}
    />
  );
}
