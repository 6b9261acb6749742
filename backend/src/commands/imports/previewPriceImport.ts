import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { addDays } from '@tonnebook/shared/dates';
import { listReadyRecords } from '@tonnebook/shared/imports/preview';
import { reviewPriceRows } from '@tonnebook/shared/imports/priceRows';
import type { MetalPrice } from '@tonnebook/shared/records/price';
import { METALS, type Metal } from '@tonnebook/shared/reference/metals';
import type { MemberContext } from '../../services/context';
import { parsePriceFile } from '../../services/imports/parseImportFile';
import { listPriceEntries } from '../../services/priceHistory';
import type { RecordReader } from '../../services/recordReader';

/** The file's first price is compared with a stored one up to about this much older. */
const LOOKBACK_DAYS = 366;

async function listStoredPrices(
  records: RecordReader,
  metal: Metal,
  importedPrices: readonly MetalPrice[],
): Promise<MetalPrice[]> {
  const dates = importedPrices
    .filter((price) => price.metal === metal)
    .flatMap(({ date }) => [addDays(date, -LOOKBACK_DAYS), date]);
  const entries = await listPriceEntries(records, metal, dates);
  return entries.flatMap(({ points }) => points.map((point) => ({ ...point, metal })));
}

export async function previewPriceImport(
  { records, today }: MemberContext,
  input: ParsedInput<'previewPriceImport'>,
): Promise<CommandResult<'previewPriceImport'>> {
  const preview = await parsePriceFile(input, today);
  const importedPrices = listReadyRecords(preview.rows);
  const storedPrices = await Promise.all(
    METALS.map((metal) => listStoredPrices(records, metal, importedPrices)),
  );
  return { ...preview, rows: reviewPriceRows(preview.rows, storedPrices.flat()) };
}
