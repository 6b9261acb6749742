import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { storeExchangeRate } from '../../services/exchangeRates';
import { runOperation } from '../../services/operations';

export function saveExchangeRate(
  context: MemberContext,
  input: ParsedInput<'saveExchangeRate'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    await storeExchangeRate(transaction, input);
    return null;
  });
}
