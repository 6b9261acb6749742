import Big from 'big.js';
import * as z from 'zod';
import { currencySchema, dateSchema, exchangeRateSchema } from './fieldSchemas';
import type { QueryDefinition } from './query';
import type { RecordFields } from './records/base';
import type { DatedRate, ExchangeRate } from './records/price';
import type { CurrencyCode, Decimal, IsoDate } from './values';

const INVERTED_RATE_SIGNIFICANT_DIGITS = 10;

/** 1 `fromCurrency` = `rate` `toCurrency`. */
type DirectedRate = Omit<DatedRate, 'date'>;

export const datedRateSchema = z
  .object({
    fromCurrency: currencySchema,
    toCurrency: currencySchema,
    rate: exchangeRateSchema,
    date: dateSchema,
  })
  .refine(({ fromCurrency, toCurrency }) => fromCurrency !== toCurrency, {
    path: ['toCurrency'],
    error: 'prices.validation.sameCurrency',
  });

/** Returns the same key for both directions: `'USD', 'AED'` → `AED-USD`. */
function getCurrencyPair(firstCurrency: CurrencyCode, secondCurrency: CurrencyCode): string {
  return [firstCurrency, secondCurrency].sort().join('-');
}

export function getExchangeRateId({ fromCurrency, toCurrency, date }: DatedRate): string {
  return `${getCurrencyPair(fromCurrency, toCurrency)}-${date}`;
}

/** Drops a record's metadata, for storing its rate inside another document. */
export function pickDatedRate({ fromCurrency, toCurrency, rate, date }: DatedRate): DatedRate {
  return { fromCurrency, toCurrency, rate, date };
}

export function buildExchangeRateFields(rate: DatedRate): RecordFields<ExchangeRate> {
  return { ...pickDatedRate(rate), pair: getCurrencyPair(rate.fromCurrency, rate.toCurrency) };
}

/** The rates between two currencies, in either direction, latest first, up to any `date`. */
export function buildEffectiveRatesQuery(
  firstCurrency: CurrencyCode,
  secondCurrency: CurrencyCode,
  date?: IsoDate,
): QueryDefinition<'exchangeRates'> {
  return {
    collection: 'exchangeRates',
    filters: [
      ['pair', '==', getCurrencyPair(firstCurrency, secondCurrency)],
      ['date', '<=', date],
    ],
    orderBy: [['date', 'desc']],
  };
}

/**
 * Returns the factor that converts an amount in `sourceCurrency` to the other currency of
 * `exchangeRate`: the rate itself, or its inverse with 10 significant digits.
 */
export function getConversionFactor(
  exchangeRate: DirectedRate,
  sourceCurrency: CurrencyCode,
): Decimal {
  const { fromCurrency, toCurrency, rate } = exchangeRate;
  if (sourceCurrency === fromCurrency) return rate;
  if (sourceCurrency !== toCurrency) {
    throw new RangeError(
      `sourceCurrency must be ${fromCurrency} or ${toCurrency}, received ${sourceCurrency}`,
    );
  }
  return new Big(1).div(rate).prec(INVERTED_RATE_SIGNIFICANT_DIGITS, Big.roundHalfUp).toFixed();
}

/** Returns `exchangeRate` in the opposite direction. */
export function invertExchangeRate(exchangeRate: DirectedRate): DirectedRate {
  return {
    fromCurrency: exchangeRate.toCurrency,
    toCurrency: exchangeRate.fromCurrency,
    rate: getConversionFactor(exchangeRate, exchangeRate.toCurrency),
  };
}

/** Formats a rate with its direction, as `1 USD = 3.6725 AED`. */
export function formatExchangeRate({ fromCurrency, toCurrency, rate }: DirectedRate): string {
  return `1 ${fromCurrency} = ${new Big(rate).toFixed()} ${toCurrency}`;
}
