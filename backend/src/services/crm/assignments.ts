import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { AppError } from '@tonnebook/shared/errors';
import { LINKED_COLLECTIONS, type Task } from '@tonnebook/shared/records/crm';
import type { Member } from '@tonnebook/shared/records/team';
import { createNotification } from '../notifications/createNotification';
import type { RecordReader } from '../recordReader';
import type { RecordTransaction } from '../recordTransaction';

export async function assertActiveAssignee(records: RecordReader, memberId: string): Promise<void> {
  const member = await records.getRecord('members', memberId);
  if (!member.active) throw new AppError('assignee-inactive', `Member ${memberId} is deactivated`);
}

/** Sends one notification for all of `buyers`, and none for an empty list. */
export function notifyBuyerAssignment(
  transaction: RecordTransaction,
  assigner: Member,
  recipientId: string,
  buyers: Buyer[],
): void {
  const [buyer] = buyers;
  if (!buyer) return;
  const isSingle = buyers.length === 1;
  const subject = isSingle ? buyer.type : `${buyers.length} ${LINKED_COLLECTIONS[buyer.type]}`;
  const companies = isSingle ? buyer.company : `${buyer.company} and ${buyers.length - 1} more`;
  createNotification(transaction, {
    recipientId,
    title: `${subject} assigned to you`,
    body: `${companies} · from ${assigner.name}`,
    link: { collection: LINKED_COLLECTIONS[buyer.type], id: buyer.id },
  });
}

export function notifyTaskAssignment(
  transaction: RecordTransaction,
  assigner: Member,
  task: Task,
): void {
  createNotification(transaction, {
    recipientId: task.assigneeId,
    title: 'Task assigned to you',
    body: `${task.title} · from ${assigner.name}`,
    link: { collection: 'tasks', id: task.id },
  });
}
