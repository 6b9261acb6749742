import { AppError } from '@tonnebook/shared/errors';
import type { BuyerType, Customer, Lead } from '@tonnebook/shared/records/crm';
import type { Member } from '@tonnebook/shared/records/team';
import { ADMIN_ROLES } from '@tonnebook/shared/roles';
import { assertRole } from '../authentication';
import type { RecordTransaction } from '../recordTransaction';
import { deleteActivity } from './activities';

/** Only the owner or an Admin deletes a buyer, and only one without a quotation or contract. */
export async function assertBuyerDeletable(
  transaction: RecordTransaction,
  member: Member,
  { id, ownerId }: Lead | Customer,
): Promise<void> {
  if (ownerId !== member.id) assertRole(member, ADMIN_ROLES);
  const deals = await Promise.all([
    transaction.listRecords({ collection: 'quotations', filters: [['leadId', '==', id]] }, 1),
    transaction.listRecords({ collection: 'quotations', filters: [['customerId', '==', id]] }, 1),
    transaction.listRecords({ collection: 'contracts', filters: [['customerId', '==', id]] }, 1),
  ]);
  if (deals.flat().length > 0)
    throw new AppError('record-has-deals', `Buyer ${id} has a quotation or contract`);
}

/**
 * Handles the notes, tasks and timeline of a deleted buyer. They stay with `remainingType`, the
 * other half of a converted lead, and are deleted when that is `null`.
 */
export async function releaseLinkedRecords(
  transaction: RecordTransaction,
  buyerId: string,
  remainingType: BuyerType | null,
): Promise<void> {
  const filters = [['linkedId', '==', buyerId]] as const;
  for (const collection of ['notes', 'tasks'] as const) {
    for (const record of await transaction.listRecords({ collection, filters })) {
      if (record.linkedType === 'Contract') continue;
      if (remainingType)
        transaction.updateRecord(collection, record.id, { linkedType: remainingType });
      else transaction.deleteRecord(collection, record);
    }
  }
  if (remainingType) return;

  for (const { id } of await transaction.listRecords({ collection: 'activities', filters })) {
    deleteActivity(transaction, id);
  }
}
