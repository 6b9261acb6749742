import type { CurrencyCode } from '../values';
import currencyNames from './currencyNames.json';

/** English names from the Unicode Common Locale Data Repository (CLDR). */
export const CURRENCY_NAMES: Record<CurrencyCode, string> = currencyNames;
