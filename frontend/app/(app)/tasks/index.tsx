import { isManager } from '@tonnebook/shared/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberFilterOptions } from '../../../components/crm/useMemberFilterOptions';
import StackScreen from '../../../components/layout/StackScreen';
import NotificationPermissionNotice from '../../../components/notifications/NotificationPermissionNotice';
import TaskFormSheet from '../../../components/tasks/TaskFormSheet';
import { getTaskDraftKey } from '../../../components/tasks/taskFormValues';
import TaskList from '../../../components/tasks/TaskList';
import IconButton from '../../../components/ui/IconButton';
import PickerSheet from '../../../components/ui/PickerSheet';
import PillGroup from '../../../components/ui/PillGroup';
import { useSession } from '../../../contexts/SessionContext';
import { useMemberNames } from '../../../hooks/useMembers';
import { useSheetState } from '../../../hooks/useSheetState';
import type { TaskView } from '../../../hooks/useTasks';

const TASK_VIEWS: TaskView[] = ['open', 'overdue', 'today', 'upcoming', 'done'];

export default function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const getMemberName = useMemberNames();
  const assigneeOptions = useMemberFilterOptions();
  const [view, setView] = useState<TaskView>('open');
  const [assigneeId, setAssigneeId] = useState(member.id);
  const taskSheet = useSheetState(getTaskDraftKey());
  const assigneeSheet = useSheetState();
  const addAction = { label: t('crm.tasks.add'), onPress: taskSheet.open };

  function getTitle(): string {
    if (assigneeId === member.id)
      return t(isManager(member) ? 'crm.tasks.ownTasks' : 'crm.tasks.title');
    return assigneeId
      ? t('crm.tasks.memberTasks', { name: getMemberName(assigneeId) })
      : t('crm.tasks.teamTasks');
  }

  return (
    <StackScreen
      title={getTitle()}
      headerActions={
        <>
          {isManager(member) && (
            <IconButton
              icon="people-outline"
              label={t('crm.tasks.chooseAssignee')}
              onPress={assigneeSheet.open}
            />
          )}
          <IconButton {...addAction} icon="add" variant="primary" />
        </>
      }
      toolbar={
        <>
          <NotificationPermissionNotice />
          <PillGroup<TaskView>
            options={TASK_VIEWS.map((value) => ({ value, label: t(`crm.tasks.view.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      hasOwnList
    >
      <TaskList view={view} assigneeId={assigneeId || undefined} addAction={addAction} />
      {taskSheet.isOpen && <TaskFormSheet ownerId={assigneeId} onClose={taskSheet.close} />}
      {assigneeSheet.isOpen && (
        <PickerSheet
          title={t('crm.tasks.chooseAssignee')}
          options={assigneeOptions}
          selectedValues={[assigneeId]}
          onSelect={setAssigneeId}
          onClose={assigneeSheet.close}
        />
      )}
    </StackScreen>
  );
}
