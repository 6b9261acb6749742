import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { getExchangeRateId } from '@tonnebook/shared/exchangeRates';
import type { MemberContext } from '../../services/context';
import { storeExchangeRate } from '../../services/exchangeRates';
import { runOperation } from '../../services/operations';

export function importRates(
  context: MemberContext,
  { rates }: ParsedInput<'importRates'>,
): Promise<CommandResult<'importRates'>> {
  const ratesById = new Map(rates.map((rate) => [getExchangeRateId(rate), rate]));
  return runOperation(context, async (transaction) => {
    const changeFlags = await Promise.all(
      [...ratesById.values()].map((rate) => storeExchangeRate(transaction, rate)),
    );
    return { importedCount: changeFlags.filter(Boolean).length };
  });
}
