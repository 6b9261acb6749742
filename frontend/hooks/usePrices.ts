import { getMonth } from '@tonnebook/shared/dates';
import { sortPointsByDate } from '@tonnebook/shared/prices/history';
import type { PricePoint, PriceQuote } from '@tonnebook/shared/records/price';
import type { Metal } from '@tonnebook/shared/reference/metals';
import type { IsoDate } from '@tonnebook/shared/values';
import { useMemo } from 'react';
import type { QueryState } from './data/queryState';
import { useRecords } from './data/useRecords';
import { useToday } from './useClock';

/** A year that starts in the middle of a month touches 13 months. */
const HISTORY_MONTH_COUNT = 13;
/** Two months of each of the six metals. */
const REFERENCE_ENTRY_COUNT = 12;

export type PriceQuotesByMetal = Partial<Record<Metal, PriceQuote>>;

/** The latest price of each metal that has one, live and cached. */
export function usePriceQuotes(): QueryState<PriceQuotesByMetal> {
  const { data: quotes, error, retry } = useRecords({ collection: 'priceQuotes' });
  const data = useMemo(
    () => quotes && Object.fromEntries(quotes.map((quote) => [quote.metal, quote])),
    [quotes],
  );
  return { data, error, retry };
}

/** The prices of `metal` in the year up to its latest price, oldest first. */
export function usePriceHistory(metal: Metal): QueryState<PricePoint[]> {
  const {
    data: entries,
    error,
    retry,
  } = useRecords(
    { collection: 'priceEntries', filters: [['metal', '==', metal]], orderBy: [['month', 'desc']] },
    { pageSize: HISTORY_MONTH_COUNT },
  );
  const data = useMemo(
    () => entries && sortPointsByDate(entries.flatMap((entry) => entry.points)),
    [entries],
  );
  return { data, error, retry };
}

/** Returns a function that lists a metal's latest known prices on or before `date`, oldest first. */
export function usePricesUpTo(date: IsoDate): (metal: Metal) => PricePoint[] {
  const quotes = usePriceQuotes().data;
  const { data: entries = [] } = useRecords(
    {
      collection: 'priceEntries',
      filters: [['month', '<=', getMonth(date)]],
      orderBy: [['month', 'desc']],
    },
    { pageSize: REFERENCE_ENTRY_COUNT, isEnabled: date < useToday() },
  );
  return (metal) => {
    const entryPoints = entries.flatMap((entry) => (entry.metal === metal ? entry.points : []));
    const points = [...entryPoints, ...(quotes?.[metal]?.recentPoints ?? [])];
    return sortPointsByDate(points.filter((point) => point.date <= date));
  };
}
