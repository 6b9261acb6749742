import Big from 'big.js';
import { addDays } from '../dates';
import { roundMoney, sumMoney } from '../money';
import type { PricePoint } from '../records/price';
import type { Decimal, IsoDate } from '../values';

export const PRICE_RANGES = ['week', 'month', 'quarter', 'year'] as const;
export type PriceRange = (typeof PRICE_RANGES)[number];

const RANGE_DAY_COUNTS: Record<PriceRange, number> = { week: 7, month: 30, quarter: 91, year: 365 };

function getRangeStart(range: PriceRange, endDate: IsoDate): IsoDate {
  return addDays(endDate, -RANGE_DAY_COUNTS[range]);
}

/** The range ends at the last of the sorted `points`, so that old prices still have a chart. */
export function selectRangePoints(points: readonly PricePoint[], range: PriceRange): PricePoint[] {
  const endDate = points.at(-1)?.date;
  if (!endDate) return [];
  const startDate = getRangeStart(range, endDate);
  return points.filter(({ date }) => date >= startDate);
}

/** Returns zero for both limits of an empty list. */
export function findLowAndHigh(points: readonly PricePoint[]): { low: Decimal; high: Decimal } {
  const prices = points
    .map(({ price }) => price)
    .sort((first, second) => new Big(first).cmp(second));
  return { low: prices[0] ?? '0', high: prices.at(-1) ?? '0' };
}

/** `points` must not be empty. */
export function calculateAveragePrice(points: readonly PricePoint[]): Decimal {
  return roundMoney(new Big(sumMoney(points.map(({ price }) => price))).div(points.length));
}
