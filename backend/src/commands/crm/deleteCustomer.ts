import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { assertBuyerDeletable, releaseLinkedRecords } from '../../services/crm/buyerDeletion';
import { deleteKycCase } from '../../services/kyc/kycCases';
import { removeRecordMedia } from '../../services/media/mediaFiles';
import { runOperation } from '../../services/operations';

export async function deleteCustomer(
  context: MemberContext,
  { customerId }: ParsedInput<'deleteCustomer'>,
): Promise<null> {
  const deletedCustomerId = await runOperation(context, async (transaction) => {
    const customer = await transaction.getAccessibleRecord(context.member, 'customers', customerId);
    await assertBuyerDeletable(transaction, context.member, customer);
    await releaseLinkedRecords(transaction, customerId, customer.leadId ? 'Lead' : null);
    await deleteKycCase(transaction, customerId);
    if (customer.leadId) transaction.updateRecord('leads', customer.leadId, { customerId: null });
    transaction.deleteRecord('customers', customer);
    return customerId;
  });
  // A replay skips the access check, so it uses the id in the receipt and not the one in its input.
  await removeRecordMedia(context.tenantId, { kind: 'kycDocument', recordId: deletedCustomerId });
  return null;
}
