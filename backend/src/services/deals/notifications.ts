import type { UserNotification } from '@tonnebook/shared/records/messaging';
import { MANAGER_ROLES } from '@tonnebook/shared/roles';
import { createNotification } from '../notifications/createNotification';
import { RecordReader } from '../recordReader';
import type { RecordTransaction } from '../recordTransaction';

/** Notifies the deal's trader, the Managers and the Admins, unless they are deactivated. */
export async function notifyDealMembers(
  transaction: RecordTransaction,
  traderId: string,
  notification: Pick<UserNotification, 'title' | 'body' | 'link'>,
): Promise<void> {
  // These reads are outside the transaction, so that they lock no member document.
  const records = new RecordReader(transaction.tenantId);
  const [trader, managers] = await Promise.all([
    records.findRecord('members', traderId),
    records.listRecords({ collection: 'members', filters: [['role', 'in', MANAGER_ROLES]] }),
  ]);
  const activeIds = [trader, ...managers].flatMap((member) => (member?.active ? [member.id] : []));
  for (const recipientId of new Set(activeIds)) {
    createNotification(transaction, { ...notification, recipientId });
  }
}
