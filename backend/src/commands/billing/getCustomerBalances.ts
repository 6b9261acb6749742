import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { buildUnappliedCreditQuery } from '@tonnebook/shared/deals/credit';
import { calculateCustomerBalances } from '@tonnebook/shared/deals/ledger';
import { UNPAID_RECEIVABLE_STATUSES } from '@tonnebook/shared/records/billing';
import type { MemberContext } from '../../services/context';

export async function getCustomerBalances(
  { records, member, today }: MemberContext,
  { customerId }: ParsedInput<'getCustomerBalances'>,
): Promise<CommandResult<'getCustomerBalances'>> {
  await records.getAccessibleRecord(member, 'customers', customerId);
  const [receivables, creditNotes] = await Promise.all([
    records.listRecords({
      collection: 'receivables',
      filters: [
        ['customerId', '==', customerId],
        ['status', 'in', UNPAID_RECEIVABLE_STATUSES],
      ],
    }),
    records.listRecords(buildUnappliedCreditQuery(customerId)),
  ]);
  return calculateCustomerBalances({ receivables, creditNotes }, today);
}
