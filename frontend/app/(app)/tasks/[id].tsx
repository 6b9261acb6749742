import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import RouteRecordScreen from '../../../components/data/RouteRecordScreen';
import TaskDetail from '../../../components/tasks/TaskDetail';

export default function TaskScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RouteRecordScreen collection="tasks" title={t('crm.tasks.task')}>
      {(task) => <TaskDetail task={task} />}
    </RouteRecordScreen>
  );
}
