import { getTaskLink, type TaskLink } from '@tonnebook/shared/crm/tasks';
import { calculatePresetDueAt } from '@tonnebook/shared/crm/taskSchedule';
import { isManager } from '@tonnebook/shared/permissions';
import type { Task } from '@tonnebook/shared/records/crm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useQueuedForm } from '../../hooks/forms/useQueuedForm';
import { useCurrentMinute } from '../../hooks/useClock';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useTaskWrites } from '../../hooks/useTasks';
import FormSheet from '../form/FormSheet';
import MemberField from '../form/MemberField';
import TextField from '../form/TextField';
import DueTimeFields from './DueTimeFields';
import { getTaskDraftKey, parseDueAt, splitDueAt, taskFormSchema } from './taskFormValues';
import TaskLinkField from './TaskLinkField';

type Props = {
  /** The task to edit. */
  task?: Task;
  /** The record that a new task is about. */
  link?: TaskLink;
  /** The owner of that record, to whom a Manager's new task is assigned by default. */
  ownerId?: string;
  onClose(): void;
};

export default function TaskFormSheet({ task, link, ownerId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const now = useCurrentMinute();
  const { buildCreateWrite, buildUpdateWrite } = useTaskWrites();
  const requestReminderPermission = useReminderPermission();
  const canAssign = isManager(member);
  const form = useQueuedForm({
    draftKey: getTaskDraftKey(task?.id ?? link?.id),
    schema: taskFormSchema,
    defaultValues: {
      title: task?.title ?? '',
      assigneeId: task?.assigneeId ?? (canAssign && ownerId ? ownerId : member.id),
      link: task ? getTaskLink(task) : (link ?? null),
      ...splitDueAt(task?.dueAt ?? calculatePresetDueAt('nextDay', now)),
    },
    version: task?.version,
    errorFields: { 'assignee-inactive': 'assigneeId' },
    buildWrite({ values, changes, newRecordId, version }) {
      const { dueDate, dueTime, ...fields } = values;
      const dueAt = parseDueAt({ dueDate, dueTime });
      if (!task) return buildCreateWrite(newRecordId, { ...fields, dueAt });
      const { dueDate: changedDate, dueTime: changedTime, ...changedFields } = changes;
      const isRescheduled = Boolean(changedDate ?? changedTime);
      return buildUpdateWrite(task, { ...changedFields, ...(isRescheduled && { dueAt }) }, version);
    },
    successMessage: t('crm.tasks.saved'),
    onSaved() {
      onClose();
      void requestReminderPermission();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t(task ? 'crm.tasks.edit' : 'crm.tasks.new')}
      form={form}
      submitLabel={t('crm.tasks.save')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label={t('crm.tasks.fields.title')}
        placeholder={t('crm.tasks.fields.titlePlaceholder')}
      />
      <DueTimeFields form={form} />
      <TaskLinkField control={control} />
      {canAssign && (
        <MemberField control={control} name="assigneeId" label={t('crm.tasks.fields.assignee')} />
      )}
    </FormSheet>
  );
}
