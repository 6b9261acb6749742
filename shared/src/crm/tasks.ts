import * as z from 'zod';
import { pickChangedFields } from '../changedFields';
import { buildRequiredTextSchema, idSchema } from '../fieldSchemas';
import type { RecordFields } from '../records/base';
import { LINKED_TYPES, type Task } from '../records/crm';
import type { Instant } from '../values';

const taskLinkSchema = z.object({
  type: z.enum(LINKED_TYPES),
  id: idSchema,
  label: buildRequiredTextSchema(200),
});

export const taskInputSchema = z.object({
  title: buildRequiredTextSchema(200),
  dueAt: z
    .int()
    .gte(Date.UTC(1999, 11, 31))
    .lt(Date.UTC(2100, 0, 2)),
  assigneeId: idSchema,
  link: taskLinkSchema.nullable(),
});
export const taskChangesSchema = taskInputSchema.extend({ done: z.boolean() }).partial();

/** The lead, customer or contract that a task is about. `label` is its company or number. */
export type TaskLink = z.infer<typeof taskLinkSchema>;
export type TaskInput = z.infer<typeof taskInputSchema>;
export type TaskChanges = z.infer<typeof taskChangesSchema>;

type LinkFields = Pick<Task, 'linkedType' | 'linkedId' | 'linkedLabel'>;

function buildLinkFields(link: TaskLink | null): LinkFields {
  return {
    linkedType: link?.type ?? null,
    linkedId: link?.id ?? null,
    linkedLabel: link?.label ?? '',
  };
}

export function getTaskLink({ linkedType, linkedId, linkedLabel }: LinkFields): TaskLink | null {
  return linkedType && linkedId ? { type: linkedType, id: linkedId, label: linkedLabel } : null;
}

export function buildNewTask({ link, ...fields }: TaskInput): RecordFields<Task> {
  return {
    ...fields,
    ...buildLinkFields(link),
    done: false,
    completedAt: null,
    isReminderPending: true,
  };
}

/** Returns the fields that `changes` alters in `task`, including the state of its reminder. */
export function buildTaskPatch(
  task: Task,
  { link, ...changes }: TaskChanges,
  now: Instant,
): Partial<RecordFields<Task>> {
  const patch: Partial<RecordFields<Task>> = pickChangedFields(task, {
    ...changes,
    ...(link !== undefined && buildLinkFields(link)),
  });
  const { done, dueAt } = { ...task, ...patch };
  if (patch.done !== undefined) {
    patch.completedAt = done ? now : null;
    // Reopening an overdue task must not repeat its reminder.
    patch.isReminderPending = !done && dueAt > now;
  }
  if (patch.dueAt !== undefined) patch.isReminderPending = !done;
  return patch;
}
