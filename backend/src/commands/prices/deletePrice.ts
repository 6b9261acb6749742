import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { applyPriceChanges } from '../../services/priceHistory';

export function deletePrice(
  context: MemberContext,
  { metal, date }: ParsedInput<'deletePrice'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const changeCount = await applyPriceChanges(transaction, context, [
      { metal, date, price: null },
    ]);
    if (changeCount === 0) throw new AppError('not-found', `${metal} has no price on ${date}`);
    return null;
  });
}
