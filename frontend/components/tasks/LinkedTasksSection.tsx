import type { TaskLink } from '@tonnebook/shared/crm/tasks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetState } from '../../hooks/useSheetState';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import SectionTitle from '../ui/SectionTitle';
import OpenTaskGroup from './OpenTaskGroup';
import TaskFormSheet from './TaskFormSheet';
import { getTaskDraftKey } from './taskFormValues';

type Props = {
  link: TaskLink;
  /** The record's owner, to whom a Manager's new task is assigned by default. */
  ownerId: string;
};

/** The open tasks of one record, under a heading with "Add task". */
export default function LinkedTasksSection({ link, ownerId }: Props): ReactElement {
  const { t } = useTranslation();
  const taskSheet = useSheetState(getTaskDraftKey(link.id));
  return (
    <>
      <SectionTitle
        title={t('crm.tasks.title')}
        action={{ label: t('crm.tasks.add'), onPress: taskSheet.open }}
      />
      <OpenTaskGroup
        linkedId={link.id}
        emptyState={
          <Card>
            <AppText variant="caption" color="muted">
              {t('crm.tasks.empty.open.message')}
            </AppText>
          </Card>
        }
      />
      {taskSheet.isOpen && (
        <TaskFormSheet link={link} ownerId={ownerId} onClose={taskSheet.close} />
      )}
    </>
  );
}
