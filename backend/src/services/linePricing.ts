import type { LineInput } from '@tonnebook/shared/lineInput';
import { LME_CURRENCY, priceLines } from '@tonnebook/shared/pricing';
import type { QuoteLine } from '@tonnebook/shared/records/quotation';
import type { CurrencyCode, Decimal, IsoDate } from '@tonnebook/shared/values';
import { findExchangeRate } from './exchangeRates';
import type { RecordReader } from './recordReader';

/** Prices `lines` with the company's latest LME prices and its USD rate effective on `rateDate`. */
export async function priceLinesAtMarket(
  records: RecordReader,
  { lines, currency }: { lines: readonly LineInput[]; currency: CurrencyCode },
  rateDate: IsoDate,
): Promise<{ lines: QuoteLine[]; total: Decimal }> {
  if (lines.every((line) => line.priceBasis === 'fixed')) {
    return priceLines(lines, { currency, prices: [], usdRate: null });
  }
  const prices = await records.listRecords({ collection: 'priceQuotes' });
  const usdRate = await findExchangeRate(records, LME_CURRENCY, currency, rateDate);
  return priceLines(lines, { currency, prices, usdRate: usdRate ?? null });
}
