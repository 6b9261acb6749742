import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { UserNotification } from '@tonnebook/shared/records/messaging';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import type { RecordTransaction } from '../../services/recordTransaction';

async function listOwnNotifications(
  transaction: RecordTransaction,
  notificationId: string | undefined,
): Promise<UserNotification[]> {
  const { actorId } = transaction.context;
  if (notificationId === undefined) {
    return transaction.listRecords({
      collection: 'notifications',
      filters: [
        ['recipientId', '==', actorId],
        ['isRead', '==', false],
      ],
    });
  }
  const notification = await transaction.findRecord('notifications', notificationId);
  if (notification?.recipientId !== actorId)
    throw new AppError('not-found', `notifications/${notificationId} was not found`);
  return [notification];
}

export function markNotificationsRead(
  context: MemberContext,
  { notificationId }: ParsedInput<'markNotificationsRead'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    for (const { id } of await listOwnNotifications(transaction, notificationId))
      transaction.updateRecord('notifications', id, { isRead: true });
    return null;
  });
}
