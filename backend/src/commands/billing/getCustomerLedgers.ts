import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { buildCustomerLedgers } from '@tonnebook/shared/deals/ledger';
import type { MemberContext } from '../../services/context';

export async function getCustomerLedgers(
  { records, member, today }: MemberContext,
  { customerId }: ParsedInput<'getCustomerLedgers'>,
): Promise<CommandResult<'getCustomerLedgers'>> {
  await records.getAccessibleRecord(member, 'customers', customerId);
  const filters = [['customerId', '==', customerId]] as const;
  const [receivables, payments, creditNotes] = await Promise.all([
    records.listRecords({ collection: 'receivables', filters }),
    records.listRecords({ collection: 'payments', filters }),
    records.listRecords({ collection: 'creditNotes', filters }),
  ]);
  return buildCustomerLedgers({ receivables, payments, creditNotes }, today);
}
