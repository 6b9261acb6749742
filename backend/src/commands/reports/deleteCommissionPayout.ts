import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

export function deleteCommissionPayout(
  context: MemberContext,
  { payoutId }: ParsedInput<'deleteCommissionPayout'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const payout = await transaction.getAccessibleRecord(
      context.member,
      'commissionPayouts',
      payoutId,
    );
    transaction.deleteRecord('commissionPayouts', payout);
    return null;
  });
}
