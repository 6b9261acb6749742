import { formatDateTime } from '@tonnebook/shared/format';
import type { Task } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberNames } from '../../hooks/useMembers';
import { useSheetState } from '../../hooks/useSheetState';
import { useTaskActions } from '../../hooks/useTaskActions';
import DetailRows from '../crm/DetailRows';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import Button from '../ui/Button';
import Row from '../ui/Row';
import SnoozeSheet from './SnoozeSheet';
import TaskMenu from './TaskMenu';
import TaskSummary from './TaskSummary';

type Props = { task: Task };

export default function TaskDetail({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  const { toggleDone, snooze } = useTaskActions(task);
  const snoozeSheet = useSheetState();

  const detailRows = [
    { label: t('crm.tasks.fields.due'), value: formatDateTime(task.dueAt) },
    {
      label: t('crm.tasks.fields.completed'),
      value: task.completedAt ? formatDateTime(task.completedAt) : '',
    },
    { label: t('crm.tasks.fields.assignee'), value: getMemberName(task.assigneeId) },
  ];

  return (
    <StackScreen
      title={t('crm.tasks.task')}
      headerActions={<TaskMenu task={task} />}
      footer={
        <Row>
          {!task.done && (
            <Button
              label={t('crm.tasks.snooze')}
              variant="secondary"
              isLoading={snooze.isRunning}
              onPress={snoozeSheet.open}
            />
          )}
          <Button
            label={t(task.done ? 'crm.tasks.reopen' : 'crm.tasks.complete')}
            variant={task.done ? 'secondary' : 'primary'}
            isFlexible
            isLoading={toggleDone.isRunning}
            onPress={toggleDone.run}
          />
        </Row>
      }
    >
      <RelatedWrites recordId={task.id} />
      <TaskSummary task={task} />
      <DetailRows rows={detailRows} />
      {snoozeSheet.isOpen && (
        <SnoozeSheet task={task} onSnooze={snooze.run} onClose={snoozeSheet.close} />
      )}
    </StackScreen>
  );
}
