import {
  buildEffectiveRatesQuery,
  buildExchangeRateFields,
  getExchangeRateId,
  pickDatedRate,
} from '@tonnebook/shared/exchangeRates';
import type { DatedRate } from '@tonnebook/shared/records/price';
import type { CurrencyCode, IsoDate } from '@tonnebook/shared/values';
import Big from 'big.js';
import type { RecordReader } from './recordReader';
import type { RecordTransaction } from './recordTransaction';

/**
 * Returns the latest rate between two currencies on or before `date`, in the direction in which it
 * was entered: use `getConversionFactor` to apply it. It derives no cross rate, and returns
 * `undefined` for two equal currencies. `records` can be a transaction.
 */
export async function findExchangeRate(
  records: RecordReader,
  firstCurrency: CurrencyCode,
  secondCurrency: CurrencyCode,
  date: IsoDate,
): Promise<DatedRate | undefined> {
  const query = buildEffectiveRatesQuery(firstCurrency, secondCurrency, date);
  const [latestRate] = await records.listRecords(query, 1);
  return latestRate && pickDatedRate(latestRate);
}

/** Compares two rates of the same pair and date. */
function isSameRate(firstRate: DatedRate, secondRate: DatedRate): boolean {
  return (
    firstRate.fromCurrency === secondRate.fromCurrency &&
    new Big(firstRate.rate).eq(secondRate.rate)
  );
}

/** Creates or replaces the rate of its pair and date. Returns false if it was already stored. */
export async function storeExchangeRate(
  transaction: RecordTransaction,
  rate: DatedRate,
): Promise<boolean> {
  const id = getExchangeRateId(rate);
  const storedRate = await transaction.findRecord('exchangeRates', id);
  if (storedRate && isSameRate(storedRate, rate)) return false;
  if (storedRate) transaction.updateRecord('exchangeRates', id, buildExchangeRateFields(rate));
  else transaction.createRecord('exchangeRates', buildExchangeRateFields(rate), id);
  return true;
}
