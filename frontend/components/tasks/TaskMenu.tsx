import type { Task } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitWrite } from '../../hooks/data/useSubmitWrite';
import { useAction } from '../../hooks/useAction';
import { useSheetState } from '../../hooks/useSheetState';
import { useTaskWrites } from '../../hooks/useTasks';
import { requestConfirmation } from '../../services/confirmation';
import { goBack } from '../../utils/navigation';
import OverflowMenu from '../layout/OverflowMenu';
import type { SheetAction } from '../ui/ActionSheet';
import TaskFormSheet from './TaskFormSheet';
import { getTaskDraftKey } from './taskFormValues';

type Props = { task: Task };

export default function TaskMenu({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { buildDeleteWrite } = useTaskWrites();
  const editSheet = useSheetState(getTaskDraftKey(task.id));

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

  return (
    <>
      <OverflowMenu title={task.title} actions={menuActions} />
      {editSheet.isOpen && <TaskFormSheet task={task} onClose={editSheet.close} />}
    </>
  );
}
