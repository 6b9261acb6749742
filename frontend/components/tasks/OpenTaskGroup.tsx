import type { ReactElement } from 'react';
import { useRecords } from '../../hooks/data/useRecords';
import { buildOpenTasksQuery } from '../../hooks/useTasks';
import RecordGroup from '../data/RecordGroup';
import TaskRow from './TaskRow';

const PAGE_SIZE = 3;

type Props = {
  linkedId: string;
  /** Without it, the group takes no space until it has a task. */
  emptyState?: ReactElement;
};

export default function OpenTaskGroup({ linkedId, emptyState }: Props): ReactElement | null {
  const tasks = useRecords(buildOpenTasksQuery({ linkedId }), { pageSize: PAGE_SIZE });
  if (!emptyState && !tasks.data && !tasks.error) return null;
  return (
    <RecordGroup
      list={tasks}
      renderRow={(task) => <TaskRow task={task} isLinkHidden />}
      emptyState={emptyState ?? null}
    />
  );
}
