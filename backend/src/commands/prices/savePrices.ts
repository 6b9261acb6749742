import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { METALS } from '@tonnebook/shared/reference/metals';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { applyPriceChanges } from '../../services/priceHistory';

export function savePrices(
  context: MemberContext,
  { date, prices }: ParsedInput<'savePrices'>,
): Promise<null> {
  const changes = METALS.flatMap((metal) => {
    const price = prices[metal];
    return price ? [{ metal, date, price }] : [];
  });
  return runOperation(context, async (transaction) => {
    await applyPriceChanges(transaction, context, changes);
    return null;
  });
}
