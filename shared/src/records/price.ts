import type { Metal } from '../reference/metals';
import type { CurrencyCode, Decimal, Instant, IsoDate, IsoMonth } from '../values';
import type { RecordBase } from './base';

/** One day's price in USD per tonne. */
export interface PricePoint {
  date: IsoDate;
  price: Decimal;
}

export interface MetalPrice extends PricePoint {
  metal: Metal;
}

/** The latest price of one metal, derived from `PriceEntry` history. The id is the metal. */
export interface PriceQuote extends RecordBase {
  metal: Metal;
  priceUsdPerTonne: Decimal;
  priceDate: IsoDate;
  /** When the price was entered; the start of `priceDate` if it was entered on a later day. */
  asOf: Instant;
  /** About a month of history, oldest first, ending with the latest price. */
  recentPoints: PricePoint[];
}

/** One metal's prices in one month, so that a year's chart reads 13 documents. */
export interface PriceEntry extends RecordBase {
  metal: Metal;
  month: IsoMonth;
  /** Oldest first; never empty. */
  points: PricePoint[];
}

/** On `date`, 1 `fromCurrency` = `rate` `toCurrency`. */
export interface DatedRate {
  fromCurrency: CurrencyCode;
  toCurrency: CurrencyCode;
  rate: Decimal;
  date: IsoDate;
}

/** The table holds one rate per pair and date, in the direction in which it was entered. */
export interface ExchangeRate extends RecordBase, DatedRate {
  /** `getCurrencyPair(fromCurrency, toCurrency)` */
  pair: string;
}
