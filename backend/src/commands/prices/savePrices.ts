import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { listEnteredPrices } from '@tonnebook/shared/prices/priceForm';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { applyPriceChanges } from '../../services/priceHistory';

export function savePrices(
  context: MemberContext,
  input: ParsedInput<'savePrices'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    await applyPriceChanges(transaction, context, listEnteredPrices(input));
    return null;
  });
}
