import { buildEffectiveRatesQuery, pickDatedRate } from '@tonnebook/shared/exchangeRates';
import type { DatedRate, ExchangeRate } from '@tonnebook/shared/records/price';
import type { CurrencyCode, IsoDate } from '@tonnebook/shared/values';
import { useMemo } from 'react';
import type { QueryState } from './data/queryState';
import { useRecords, type RecordListState } from './data/useRecords';

/**
 * The latest rate between two currencies on or before `date`, live, in the direction in which it
 * was entered: use `getConversionFactor` to apply it. `data` is `null` when the table has no such
 * rate, and when the currencies are equal.
 */
export function useExchangeRate(
  firstCurrency: CurrencyCode,
  secondCurrency: CurrencyCode,
  date: IsoDate,
): QueryState<DatedRate | null> {
  const isEnabled = firstCurrency !== secondCurrency;
  // The cache key of this query has no date, so its result is still available offline tomorrow.
  const latestRates = useRecords(buildEffectiveRatesQuery(firstCurrency, secondCurrency), {
    pageSize: 1,
    isEnabled,
  });
  const isBackdated = (latestRates.data?.[0]?.date ?? date) > date;
  const earlierRates = useRecords(buildEffectiveRatesQuery(firstCurrency, secondCurrency, date), {
    pageSize: 1,
    isEnabled: isBackdated,
  });
  const { data: rates, error, retry } = isBackdated ? earlierRates : latestRates;
  const data = useMemo(() => {
    if (!isEnabled) return null;
    return rates && (rates[0] ? pickDatedRate(rates[0]) : null);
  }, [isEnabled, rates]);
  return { data, error, retry };
}

/** The rates of `pair`, or all rates if it is empty, latest first. Disabled, it reads the cache. */
export function useExchangeRateTable(
  pair: string,
  options?: { isEnabled: boolean },
): RecordListState<ExchangeRate> {
  return useRecords(
    {
      collection: 'exchangeRates',
      filters: [['pair', '==', pair || undefined]],
      orderBy: [['date', 'desc']],
    },
    options,
  );
}
