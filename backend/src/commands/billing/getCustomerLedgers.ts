import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { buildCustomerLedgers } from '@tonnebook/shared/deals/ledger';
import type { MemberContext } from '../../services/context';
import { loadLedgerRecords } from '../../services/deals/customerRecords';
import { runReadOnlyTransaction } from '../../services/recordTransaction';

export function getCustomerLedgers(
  context: MemberContext,
  { customerId, fromDate }: ParsedInput<'getCustomerLedgers'>,
): Promise<CommandResult<'getCustomerLedgers'>> {
  // Separate reads could see a new payment without the balance that it reduced.
  return runReadOnlyTransaction(context, async (records) => {
    await records.getAccessibleRecord(context.member, 'customers', customerId);
    const ledgerRecords = await loadLedgerRecords(records, customerId, fromDate ?? undefined);
    return buildCustomerLedgers(ledgerRecords, context.today, fromDate);
  });
}
