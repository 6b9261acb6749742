import * as z from 'zod';
import { idSchema } from './fieldSchemas';
import type { RecordLink } from './records/base';
import type { Task } from './records/crm';
import type { NotificationLink, UserNotification } from './records/messaging';

/** The Android channel of both remote and local notifications. */
export const NOTIFICATION_CHANNEL_ID = 'reminders';

export type NotificationContent = Pick<UserNotification, 'title' | 'body' | 'link'>;

export const recordLinkSchema = z.object({
  collection: z.enum([
    'leads',
    'customers',
    'tasks',
    'offers',
    'quotations',
    'contracts',
    'shipments',
    'receivables',
  ]),
  id: idSchema,
}) satisfies z.ZodType<RecordLink>;

export const notificationLinkSchema: z.ZodType<NotificationLink> = z.union([
  recordLinkSchema,
  z.object({ collection: z.literal('emailLogs'), id: idSchema }),
]);

/** The text of a task's reminder, for the server's push and the device's local notification. */
export function buildReminderContent(task: Task): NotificationContent {
  return {
    title: task.title,
    body: task.linkedLabel ? `Task due · ${task.linkedLabel}` : 'Task due',
    link: { collection: 'tasks', id: task.id },
  };
}
