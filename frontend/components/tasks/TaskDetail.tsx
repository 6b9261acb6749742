import { getTaskLink } from '@tonnebook/shared/crm/tasks';
import { isTaskOverdue } from '@tonnebook/shared/crm/taskSchedule';
import { formatDateTime } from '@tonnebook/shared/format';
import { LINKED_COLLECTIONS, type Task } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { useCurrentMinute } from '../../hooks/useClock';
import { useMemberNames } from '../../hooks/useMembers';
import { useSheetState } from '../../hooks/useSheetState';
import { useTaskActions } from '../../hooks/useTaskActions';
import { useTaskWrites } from '../../hooks/useTasks';
import { requestConfirmation } from '../../services/confirmation';
import { goBack, openRecord } from '../../utils/navigation';
import DetailRows from '../crm/DetailRows';
import OverflowMenu from '../layout/OverflowMenu';
import StackScreen from '../layout/StackScreen';
import RelatedWrites from '../offline/RelatedWrites';
import type { SheetAction } from '../ui/ActionSheet';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Column from '../ui/Column';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import SnoozeSheet from './SnoozeSheet';
import TaskDueText from './TaskDueText';
import TaskFormSheet from './TaskFormSheet';
import { getTaskDraftKey } from './taskFormValues';

type Props = { task: Task };

export default function TaskDetail({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames();
  const submitWrite = useSubmitWrite();
  const { buildDeleteWrite } = useTaskWrites();
  const { toggleDone, snooze } = useTaskActions(task);
  const editSheet = useSheetState(getTaskDraftKey(task.id));
  const snoozeSheet = useSheetState();
  const openTone = isTaskOverdue(task, useCurrentMinute()) ? 'danger' : 'warning';
  const link = getTaskLink(task);

  const deleteAction = useAction(async () => {
    await requestConfirmation({
      title: t('crm.tasks.deleteTitle', { title: task.title }),
      message: t('crm.tasks.deleteMessage'),
      confirmLabel: t('crm.tasks.delete'),
      isDestructive: true,
    });
    await submitWrite(buildDeleteWrite(task), t('crm.tasks.deleted'));
    goBack();
  });
  const menuActions: SheetAction[] = [
    { label: t('crm.tasks.edit'), icon: 'create-outline', onPress: editSheet.open },
    {
      label: t('crm.tasks.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteAction.run,
    },
  ];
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
      headerActions={<OverflowMenu title={task.title} actions={menuActions} />}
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
      <Card>
        <Row gap="md">
          <IconCircle
            icon={task.done ? 'checkmark' : 'alarm-outline'}
            tone={task.done ? 'primary' : openTone}
            size={52}
          />
          <Column isFlexible>
            <AppText role="heading" variant="heading" selectable>
              {task.title}
            </AppText>
            <TaskDueText task={task} />
          </Column>
        </Row>
      </Card>
      {link && (
        <RowGroup>
          <ListRow
            title={link.label}
            subtitle={t(`crm.recordType.${link.type}`)}
            leading={
              link.type === 'Contract' ? (
                <IconCircle icon="briefcase-outline" tone="info" />
              ) : (
                <Avatar name={link.label} />
              )
            }
            onPress={() => openRecord({ collection: LINKED_COLLECTIONS[link.type], id: link.id })}
          />
        </RowGroup>
      )}
      <DetailRows rows={detailRows} />
      {editSheet.isOpen && <TaskFormSheet task={task} onClose={editSheet.close} />}
      {snoozeSheet.isOpen && (
        <SnoozeSheet task={task} onSnooze={snooze.run} onClose={snoozeSheet.close} />
      )}
    </StackScreen>
  );
}
