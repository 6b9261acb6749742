import type { Task } from '@tonnebook/shared/records/crm';
import type { Instant } from '@tonnebook/shared/values';
import { useTranslation } from 'react-i18next';
import { formatRelativeDayTime } from '../services/relativeDates';
import { showToast } from '../services/toast';
import { useSubmitWrite } from './data/useSubmitWrite';
import { useAction, type Action } from './useAction';
import { useTaskWrites } from './useTasks';

interface TaskActions {
  toggleDone: Action<[]>;
  snooze: Action<[dueAt: Instant]>;
}

/** Each action reports its result in a toast that offers Undo. */
export function useTaskActions(task: Task): TaskActions {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { buildUpdateWrite } = useTaskWrites();
  const { done, dueAt, version } = task;

  const undoAction = useAction((changedTask: Task) =>
    submitWrite(buildUpdateWrite(changedTask, { done, dueAt }, version + 1)),
  );

  async function submitWithUndo(
    changes: Partial<Pick<Task, 'done' | 'dueAt'>>,
    message: string,
  ): Promise<void> {
    const { isQueued } = await submitWrite(buildUpdateWrite(task, changes, version));
    showToast(isQueued ? t('offline.savedOnDevice') : message, {
      action: {
        label: t('crm.tasks.undo'),
        onPress: () => undoAction.run({ ...task, ...changes }),
      },
    });
  }

  return {
    toggleDone: useAction(() =>
      submitWithUndo({ done: !done }, t(done ? 'crm.tasks.reopened' : 'crm.tasks.completed')),
    ),
    snooze: useAction((nextDueAt: Instant) =>
      submitWithUndo(
        { dueAt: nextDueAt },
        t('crm.tasks.snoozed', { time: formatRelativeDayTime(nextDueAt, Date.now()) }),
      ),
    ),
  };
}
