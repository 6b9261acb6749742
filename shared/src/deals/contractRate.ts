import Big from 'big.js';
import { AppError } from '../errors';
import { getConversionFactor } from '../exchangeRates';
import type { DatedRate } from '../records/price';
import type { CurrencyCode, Decimal } from '../values';

interface RateRequest {
  currency: CurrencyCode;
  baseCurrency: CurrencyCode;
  /** The company's latest rate on or before the contract date. */
  tableRate: DatedRate | undefined;
  /** The empty string when the user entered none. */
  enteredRate: Decimal;
  canOverride: boolean;
}

/** Returns a contract's `fxToBase`. A foreign currency never defaults to 1. */
export function resolveFxToBase({
  currency,
  baseCurrency,
  tableRate,
  enteredRate,
  canOverride,
}: RateRequest): Decimal {
  if (currency === baseCurrency) return '1';
  if (!tableRate) {
    if (enteredRate) return enteredRate;
    throw new AppError(
      'contract-rate-required',
      `fxToBase is required: no ${currency} to ${baseCurrency} rate exists`,
      {
        currency,
        baseCurrency,
      },
    );
  }
  const factor = getConversionFactor(tableRate, currency);
  if (!enteredRate || new Big(enteredRate).eq(factor)) return factor;
  if (canOverride) return enteredRate;
  throw new AppError(
    'rate-override-denied',
    `Only a Manager can replace the rate ${factor} with ${enteredRate}`,
  );
}
