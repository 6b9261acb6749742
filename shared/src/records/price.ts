import type { Metal } from '../reference/metals';
import type { CurrencyCode, Decimal, Instant, IsoDate } from '../values';
import type { RecordBase } from './base';

/** The latest price of one metal, derived from `PriceEntry` history. The id is the metal. */
export interface PriceQuote extends RecordBase {
  metal: Metal;
  priceUsdPerTonne: Decimal;
  priceDate: IsoDate;
  asOf: Instant;
}

export interface PriceEntry extends RecordBase {
  metal: Metal;
}

/** On `date`, 1 `fromCurrency` = `rate` `toCurrency`. */
export interface DatedRate {
  fromCurrency: CurrencyCode;
  toCurrency: CurrencyCode;
  rate: Decimal;
  date: IsoDate;
}

export interface ExchangeRate extends RecordBase, DatedRate {}
