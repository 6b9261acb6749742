import type { PricePoint } from '../records/price';
import type { Decimal, IsoDate } from '../values';

/** A `null` price removes that date from the history. */
export interface PointChange {
  date: IsoDate;
  price: Decimal | null;
}

export function sortPointsByDate<Point extends { date: IsoDate }>(
  points: readonly Point[],
): Point[] {
  return [...points].sort((first, second) => first.date.localeCompare(second.date));
}

/** Returns `points` with `changes` applied, oldest first, with one point per date. */
export function applyPointChanges(
  points: readonly PricePoint[],
  changes: readonly PointChange[],
): PricePoint[] {
  const pricesByDate = new Map([...points, ...changes].map(({ date, price }) => [date, price]));
  return sortPointsByDate(
    [...pricesByDate].flatMap(([date, price]) => (price === null ? [] : [{ date, price }])),
  );
}
