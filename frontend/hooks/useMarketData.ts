import { AppError } from '@tonnebook/shared/errors';
import { lineInputSchema, type LineInput } from '@tonnebook/shared/lineInput';
import { LME_CURRENCY, priceLine, type MarketData } from '@tonnebook/shared/pricing';
import type { QuoteLine } from '@tonnebook/shared/records/quotation';
import type { CurrencyCode, IsoDate } from '@tonnebook/shared/values';
import { useToday } from './useClock';
import { useExchangeRate } from './useExchangeRates';
import { usePriceQuotes } from './usePrices';

export interface LiveMarketData extends MarketData {
  /** False until the cache or the server has supplied the prices and the rate. */
  isLoaded: boolean;
}

/** The prices and the rate with which the server would price lines now. `rateDate` defaults to today. */
export function useMarketData(currency: CurrencyCode, rateDate?: IsoDate): LiveMarketData {
  const today = useToday();
  const quotes = usePriceQuotes().data;
  const usdRate = useExchangeRate(LME_CURRENCY, currency, rateDate || today).data;
  return {
    currency,
    prices: Object.values(quotes ?? {}),
    usdRate: usdRate ?? null,
    isLoaded: quotes !== undefined && usdRate !== undefined,
  };
}

/** Prices a line that is being typed. An incomplete `input` gives neither a line nor an error. */
export function previewLine(
  input: LineInput | undefined,
  market: MarketData,
): { line?: QuoteLine; error?: AppError } {
  const validInput = lineInputSchema.safeParse(input).data;
  try {
    return { line: validInput && priceLine(validInput, market) };
  } catch (error) {
    if (error instanceof AppError) return { error };
    throw error;
  }
}
