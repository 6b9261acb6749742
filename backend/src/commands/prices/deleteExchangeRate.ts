import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

export function deleteExchangeRate(
  context: MemberContext,
  { exchangeRateId }: ParsedInput<'deleteExchangeRate'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const rate = await transaction.getAccessibleRecord(
      context.member,
      'exchangeRates',
      exchangeRateId,
    );
    transaction.deleteRecord('exchangeRates', rate);
    return null;
  });
}
