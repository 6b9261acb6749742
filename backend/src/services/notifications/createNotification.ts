import type { NotificationContent } from '@tonnebook/shared/notifications';
import type { RecordTransaction } from '../recordTransaction';
import { queuePush } from './pushOutbox';

/** Notifies a member when `transaction` commits. Members are not notified of their own actions. */
export function createNotification(
  transaction: RecordTransaction,
  notification: NotificationContent & { recipientId: string },
): void {
  if (notification.recipientId === transaction.context.actorId) return;
  const { id } = transaction.createRecord('notifications', { ...notification, isRead: false });
  queuePush(transaction, id);
}
