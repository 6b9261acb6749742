import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

export function updateBankDetails(
  context: MemberContext,
  { bankDetails }: ParsedInput<'updateBankDetails'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    transaction.updateRecord('tenants', context.tenantId, { bankDetails });
    return null;
  });
}
