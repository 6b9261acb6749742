import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { convertLeadToCustomer } from '../../services/crm/leadConversion';
import { runOperation } from '../../services/operations';

export function convertLead(
  context: MemberContext,
  { leadId }: ParsedInput<'convertLead'>,
): Promise<CommandResult<'convertLead'>> {
  return runOperation(context, async (transaction) => {
    const lead = await transaction.getAccessibleRecord(context.member, 'leads', leadId);
    const customer = await convertLeadToCustomer(transaction, lead);
    return { customerId: customer.id };
  });
}
