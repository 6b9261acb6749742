import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { assertBuyerDeletable, releaseLinkedRecords } from '../../services/crm/buyerDeletion';
import { runOperation } from '../../services/operations';

export function deleteLead(
  context: MemberContext,
  { leadId }: ParsedInput<'deleteLead'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const lead = await transaction.getAccessibleRecord(context.member, 'leads', leadId);
    await assertBuyerDeletable(transaction, context.member, lead);
    await releaseLinkedRecords(transaction, leadId, lead.customerId ? 'Customer' : null);
    if (lead.customerId) transaction.updateRecord('customers', lead.customerId, { leadId: null });
    transaction.deleteRecord('leads', lead);
    return null;
  });
}
