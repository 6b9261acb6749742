import { getTaskGroup } from '@tonnebook/shared/crm/taskSchedule';
import type { Task } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useCurrentMinute } from '../../hooks/useClock';
import { useMemberNames } from '../../hooks/useMembers';
import { useTaskList, type TaskView } from '../../hooks/useTasks';
import RecordList from '../data/RecordList';
import type { LabelledAction } from '../ui/Button';
import Column from '../ui/Column';
import EmptyState from '../ui/EmptyState';
import RowGroup from '../ui/RowGroup';
import SectionTitle from '../ui/SectionTitle';
import TaskRow from './TaskRow';

type Props = {
  view: TaskView;
  /** Without it, the list holds the whole team's tasks and names each assignee. */
  assigneeId: string | undefined;
  addAction: LabelledAction;
};

export default function TaskList({ view, assigneeId, addAction }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useSession().tenant;
  const now = useCurrentMinute();
  const getMemberName = useMemberNames();
  const list = useTaskList(view, assigneeId);

  function renderTask(task: Task): ReactElement {
    const group = getTaskGroup(task, now, timeZone);
    const previousTask = list.data?.[list.data.indexOf(task) - 1];
    const previousGroup = previousTask ? getTaskGroup(previousTask, now, timeZone) : view;
    return (
      <Column gap="sm">
        {group !== previousGroup && <SectionTitle title={t(`crm.tasks.view.${group}`)} />}
        <RowGroup>
          <TaskRow
            key={task.id}
            task={task}
            assigneeName={assigneeId ? undefined : getMemberName(task.assigneeId)}
          />
        </RowGroup>
      </Column>
    );
  }

  return (
    <RecordList
      list={list}
      shape="cards"
      renderRow={renderTask}
      emptyState={
        <EmptyState
          icon="checkmark-done-outline"
          title={t(`crm.tasks.empty.${view}.title`)}
          message={t(`crm.tasks.empty.${view}.message`)}
          action={addAction}
        />
      }
    />
  );
}
