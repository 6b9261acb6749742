import { isTaskOverdue } from '@tonnebook/shared/crm/taskSchedule';
import type { Task } from '@tonnebook/shared/records/crm';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useCurrentMinute } from '../../hooks/useClock';
import { useTaskActions } from '../../hooks/useTaskActions';
import { openRecord } from '../../utils/navigation';
import PendingBadge from '../offline/PendingBadge';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import SnoozeSheet from './SnoozeSheet';
import TaskDueText from './TaskDueText';

type Props = {
  task: Task;
  /** For the linked record's own screen. */
  isLinkHidden?: boolean;
  assigneeName?: string;
};

export default memo(function TaskRow({ task, isLinkHidden, assigneeName }: Props): ReactElement {
  const { t } = useTranslation();
  const { toggleDone, snooze } = useTaskActions(task);
  const [isSnoozing, setIsSnoozing] = useState(false);
  const openColor = isTaskOverdue(task, useCurrentMinute()) ? 'danger' : 'muted';
  const caption = [!isLinkHidden && task.linkedLabel, assigneeName].filter(Boolean).join(' · ');

  return (
    <Row gap="xs">
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.done}
        disabled={toggleDone.isRunning}
        onPress={() => toggleDone.run()}
        style={styles.checkbox}
      >
        <Icon
          name={task.done ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={task.done ? 'primary' : openColor}
        />
      </Touchable>
      <Touchable
        onPress={() => openRecord({ collection: 'tasks', id: task.id })}
        style={styles.content}
      >
        <AppText variant="bodyStrong" color={task.done ? 'muted' : 'text'} numberOfLines={3}>
          {task.title}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {caption}
          </AppText>
        )}
        <TaskDueText task={task} />
        <Row>
          <PendingBadge recordId={task.id} />
        </Row>
      </Touchable>
      {!task.done && <Pill label={t('crm.tasks.snooze')} onPress={() => setIsSnoozing(true)} />}
      {isSnoozing && (
        <SnoozeSheet task={task} onSnooze={snooze.run} onClose={() => setIsSnoozing(false)} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACING.sm,
  },
  content: { flex: 1, paddingVertical: SPACING.md },
});
