import type { CountryCode } from '../values';
import countryNames from './countryNames.json';

/** English names from the Unicode Common Locale Data Repository (CLDR). */
export const COUNTRY_NAMES: Record<CountryCode, string> = countryNames;

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function getCountryName(code: CountryCode): string {
  return COUNTRY_NAMES[code] ?? code;
}

/** `'IN'` → `🇮🇳 India` */
export function formatCountry(code: CountryCode): string {
  const codePoints = [...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET);
  return `${String.fromCodePoint(...codePoints)} ${getCountryName(code)}`;
}
