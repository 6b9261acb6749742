import type { UserNotification } from '@tonnebook/shared/records/messaging';
import type { RecordTransaction } from '../recordTransaction';

type NewNotification = Pick<UserNotification, 'recipientId' | 'title' | 'body' | 'link'>;

/** Notifies a member when `transaction` commits. Members are not notified of their own actions. */
export function createNotification(
  transaction: RecordTransaction,
  notification: NewNotification,
): void {
  if (notification.recipientId === transaction.context.actorId) return;
  transaction.createRecord('notifications', { ...notification, isRead: false });
}
