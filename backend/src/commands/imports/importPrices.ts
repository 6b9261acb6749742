import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { applyPriceChanges } from '../../services/priceHistory';

export function importPrices(
  context: MemberContext,
  { prices }: ParsedInput<'importPrices'>,
): Promise<CommandResult<'importPrices'>> {
  return runOperation(context, async (transaction) => ({
    importedCount: await applyPriceChanges(transaction, context, prices),
  }));
}
