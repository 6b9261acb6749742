import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { calculateCustomerBalances } from '@tonnebook/shared/deals/ledger';
import type { MemberContext } from '../../services/context';
import { loadBalanceRecords } from '../../services/deals/customerRecords';

export async function getCustomerBalances(
  { records, member, today }: MemberContext,
  { customerId }: ParsedInput<'getCustomerBalances'>,
): Promise<CommandResult<'getCustomerBalances'>> {
  await records.getAccessibleRecord(member, 'customers', customerId);
  return calculateCustomerBalances(await loadBalanceRecords(records, customerId), today);
}
