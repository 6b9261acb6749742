import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { listReadyRecords } from '@tonnebook/shared/imports/preview';
import { reviewRateRows } from '@tonnebook/shared/imports/rateRows';
import type { DatedRate } from '@tonnebook/shared/records/price';
import type { MemberContext } from '../../services/context';
import { parseRateFile } from '../../services/imports/parseImportFile';
import { iterateMatchingRecords } from '../../services/imports/storedMatches';

export async function previewRateImport(
  { records }: MemberContext,
  input: ParsedInput<'previewRateImport'>,
): Promise<CommandResult<'previewRateImport'>> {
  const preview = await parseRateFile(input);
  const dates = listReadyRecords(preview.rows).map(({ date }) => date);
  const storedRates: DatedRate[] = [];
  for await (const rate of iterateMatchingRecords(records, 'exchangeRates', 'date', dates))
    storedRates.push(rate);
  return { ...preview, rows: reviewRateRows(preview.rows, storedRates) };
}
