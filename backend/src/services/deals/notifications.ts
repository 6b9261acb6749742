import type { UserNotification } from '@tonnebook/shared/records/messaging';
import { MANAGER_ROLES } from '@tonnebook/shared/roles';
import { createNotification } from '../notifications/createNotification';
import { RecordReader } from '../recordReader';
import type { RecordTransaction } from '../recordTransaction';

/** Notifies the deal's trader and the company's active Managers and Admins. */
export async function notifyDealMembers(
  transaction: RecordTransaction,
  traderId: string,
  notification: Pick<UserNotification, 'title' | 'body' | 'link'>,
): Promise<void> {
  // This read is outside the transaction, so that it locks no member document.
  const managers = await new RecordReader(transaction.tenantId).listRecords({
    collection: 'members',
    filters: [['role', 'in', MANAGER_ROLES]],
  });
  const managerIds = managers.filter((manager) => manager.active).map((manager) => manager.id);
  for (const recipientId of new Set([traderId, ...managerIds])) {
    createNotification(transaction, { ...notification, recipientId });
  }
}
