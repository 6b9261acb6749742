import {
  buildNewTask,
  buildTaskPatch,
  type TaskChanges,
  type TaskInput,
} from '@tonnebook/shared/crm/tasks';
import { isTaskOverdue, type TaskGroup } from '@tonnebook/shared/crm/taskSchedule';
import { addDays, getDayStart } from '@tonnebook/shared/dates';
import type { QueryDefinition } from '@tonnebook/shared/query';
import type { Task } from '@tonnebook/shared/records/crm';
import type { Instant } from '@tonnebook/shared/values';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import {
  buildCommandWrite,
  buildOwnerCreate,
  buildOwnerUpdate,
  type WriteRequest,
} from '../services/writeQueue/writeRequests';
import { useRecords, type RecordListState } from './data/useRecords';
import { useCurrentMinute, useToday } from './useClock';

export type TaskView = 'open' | TaskGroup;

interface OpenTaskFilters {
  assigneeId?: string;
  linkedId?: string;
  dueFrom?: Instant;
  dueBefore?: Instant;
}

/** Open tasks, the earliest due first. */
export function buildOpenTasksQuery(filters: OpenTaskFilters): QueryDefinition<'tasks'> {
  return {
    collection: 'tasks',
    filters: [
      ['done', '==', false],
      ['linkedId', '==', filters.linkedId],
      ['dueAt', '>=', filters.dueFrom],
      ['dueAt', '<', filters.dueBefore],
      ['assigneeId', '==', filters.assigneeId],
    ],
    orderBy: [['dueAt', 'asc']],
  };
}

/** The tasks of `view`. A Manager omits `assigneeId` to list the whole team's. */
export function useTaskList(view: TaskView, assigneeId?: string): RecordListState<Task> {
  const { timeZone } = useSession().tenant;
  const now = useCurrentMinute();
  const today = useToday();
  const todayStart = getDayStart(today, timeZone);
  const todayEnd = getDayStart(addDays(today, 1), timeZone);
  const queries: Record<TaskView, QueryDefinition<'tasks'>> = {
    open: buildOpenTasksQuery({ assigneeId }),
    // A filter on `now` would restart the listener every minute. Overdue tasks sort first.
    overdue: buildOpenTasksQuery({ assigneeId }),
    today: buildOpenTasksQuery({ assigneeId, dueFrom: todayStart, dueBefore: todayEnd }),
    upcoming: buildOpenTasksQuery({ assigneeId, dueFrom: todayEnd }),
    done: {
      collection: 'tasks',
      filters: [
        ['done', '==', true],
        ['assigneeId', '==', assigneeId],
      ],
      orderBy: [['completedAt', 'desc']],
    },
  };
  const list = useRecords(queries[view]);
  if (view !== 'overdue') return list;

  const overdueTasks = list.data?.filter((task) => isTaskOverdue(task, now));
  return {
    ...list,
    data: overdueTasks,
    hasMore: list.hasMore && overdueTasks?.length === list.data?.length,
  };
}

/** The number of the user's own overdue tasks, up to one page of them. It works offline. */
export function useOverdueTaskCount(): number {
  return useTaskList('overdue', useSession().member.id).data?.length ?? 0;
}

interface TaskWrites {
  buildCreateWrite(recordId: string, input: TaskInput): WriteRequest;
  buildUpdateWrite(task: Task, changes: TaskChanges, version: number): WriteRequest;
  buildDeleteWrite(task: Task): WriteRequest;
}

export function useTaskWrites(): TaskWrites {
  const { t } = useTranslation();
  const { member } = useSession();
  return {
    buildCreateWrite(recordId, input) {
      const label = t('crm.tasks.writeLabel.create', { title: input.title });
      const parentIds = input.link ? [input.link.id] : [];
      const target = { collection: 'tasks', recordId, label, parentIds } as const;
      return input.assigneeId === member.id
        ? buildOwnerCreate(target, buildNewTask(input))
        : buildCommandWrite(target, 'createTask', { taskId: recordId, task: input });
    },

    buildUpdateWrite(task, changes, version) {
      const label = t('crm.tasks.writeLabel.update', { title: task.title });
      const parentIds = changes.link ? [changes.link.id] : [];
      const target = { collection: 'tasks', recordId: task.id, label, parentIds } as const;
      const patch = buildTaskPatch(task, changes, Date.now());
      return task.assigneeId === member.id && !patch.assigneeId
        ? buildOwnerUpdate(target, patch)
        : buildCommandWrite(target, 'updateTask', { taskId: task.id, version, changes });
    },

    buildDeleteWrite({ id, title }) {
      const label = t('crm.tasks.writeLabel.delete', { title });
      return buildCommandWrite({ collection: 'tasks', recordId: id, label }, 'deleteTask', {
        taskId: id,
      });
    },
  };
}
