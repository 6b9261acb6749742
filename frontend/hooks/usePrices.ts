import type { PriceQuote } from '@tonnebook/shared/records/price';
import type { Metal } from '@tonnebook/shared/reference/metals';
import { useMemo } from 'react';
import type { QueryState } from './data/queryState';
import { useRecords } from './data/useRecords';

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
