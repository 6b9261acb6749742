import { setTimeout as delay } from 'node:timers/promises';
import { buildReminderContent } from '@tonnebook/shared/notifications';
import type { Task } from '@tonnebook/shared/records/crm';
import type { Instant } from '@tonnebook/shared/values';
import type { Query } from 'firebase-admin/firestore';
import { createNotification } from '../services/notifications/createNotification';
import type { RecordTransaction } from '../services/recordTransaction';
import { decodeSnapshot } from '../services/references';
import { deliverPendingPushes } from './deliverPendingPushes';
import { buildDueQuery, processRecords } from './dueDocuments';

/** Runs are a minute apart. If one is missed, the run after it is then at most 45 s late. */
const LOOKAHEAD_MS = 75_000;

function buildPendingQuery(maxDueAt: Instant): Query {
  return buildDueQuery('tasks', 'dueAt', maxDueAt).where('isReminderPending', '==', true);
}

/** Clearing the flag and creating the notification are one transaction, so only one run does it. */
async function createReminder(transaction: RecordTransaction, taskId: string): Promise<void> {
  const task = await transaction.findRecord('tasks', taskId);
  if (!task?.isReminderPending || task.dueAt > transaction.context.now) return;
  transaction.updateRecord('tasks', taskId, { isReminderPending: false });
  if (task.done) return;
  createNotification(transaction, { recipientId: task.assigneeId, ...buildReminderContent(task) });
}

/** Sends the overdue reminders, then waits for each due time within `LOOKAHEAD_MS` of `now`. */
export async function sendTaskReminders(now: Instant): Promise<void> {
  const startedAt = performance.now();
  const { docs } = await buildPendingQuery(now + LOOKAHEAD_MS)
    .select('dueAt')
    .get();
  const sendTimes = new Set(
    docs.map((snapshot) => Math.max(now, decodeSnapshot<Task>(snapshot).dueAt)),
  );

  for (const sendTime of sendTimes) {
    await delay(Math.max(0, sendTime - now - (performance.now() - startedAt)));
    await processRecords(buildPendingQuery(sendTime), sendTime, createReminder);
    await deliverPendingPushes(sendTime);
  }
}
