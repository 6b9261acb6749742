import type { NotificationContent } from '@tonnebook/shared/notifications';
import { MANAGER_ROLES } from '@tonnebook/shared/roles';
import { RecordReader } from '../recordReader';
import type { RecordTransaction } from '../recordTransaction';
import { createNotification } from './createNotification';

/** Notifies a record's owner, the Managers and the Admins, unless they are deactivated. */
export async function notifyOwnerAndManagers(
  transaction: RecordTransaction,
  ownerId: string,
  notification: NotificationContent,
): Promise<void> {
  // These reads are outside the transaction, so that they lock no member document.
  const records = new RecordReader(transaction.tenantId);
  const [owner, managers] = await Promise.all([
    records.findRecord('members', ownerId),
    records.listRecords({ collection: 'members', filters: [['role', 'in', MANAGER_ROLES]] }),
  ]);
  const activeIds = [owner, ...managers].flatMap((member) => (member?.active ? [member.id] : []));
  for (const recipientId of new Set(activeIds)) {
    createNotification(transaction, { ...notification, recipientId });
  }
}
