import { LME_CURRENCY, type MarketData } from '@tonnebook/shared/pricing';
import type { CurrencyCode, IsoDate } from '@tonnebook/shared/values';
import { findExchangeRate } from './exchangeRates';
import type { RecordReader } from './recordReader';

/** The company's latest LME prices, and its rate between USD and `currency` on `rateDate`. */
export async function loadMarketData(
  records: RecordReader,
  currency: CurrencyCode,
  rateDate: IsoDate,
): Promise<MarketData> {
  const prices = await records.listRecords({ collection: 'priceQuotes' });
  const usdRate = await findExchangeRate(records, LME_CURRENCY, currency, rateDate);
  return { currency, prices, usdRate: usdRate ?? null };
}
