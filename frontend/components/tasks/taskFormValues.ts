import { taskInputSchema } from '@tonnebook/shared/crm/tasks';
import { dateSchema } from '@tonnebook/shared/fieldSchemas';
import type { Instant } from '@tonnebook/shared/values';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

/** The form holds the due time as a date and a time in the device's time zone. */
export const taskFormSchema = taskInputSchema.omit({ dueAt: true }).extend({
  dueDate: dateSchema,
  dueTime: z.iso.time('validation.required'),
});

export type TaskFormValues = z.infer<typeof taskFormSchema>;
type DueFields = Pick<TaskFormValues, 'dueDate' | 'dueTime'>;

export function splitDueAt(dueAt: Instant): DueFields {
  return { dueDate: format(dueAt, 'yyyy-MM-dd'), dueTime: format(dueAt, 'HH:mm') };
}

export function parseDueAt({ dueDate, dueTime }: DueFields): Instant {
  return parseISO(`${dueDate}T${dueTime}`).getTime();
}

/** `recordId` is the edited task, or the record that a new task starts linked to. */
export function getTaskDraftKey(recordId = 'new'): string {
  return `task:${recordId}`;
}
