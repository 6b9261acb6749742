import {
  COUNTRY_NAMES,
  formatCountry,
  getCountryName,
} from '@tonnebook/shared/reference/countries';
import { CURRENCY_NAMES } from '@tonnebook/shared/reference/currencies';
import { formatTimeZone, TIME_ZONE_COUNTRIES } from '@tonnebook/shared/reference/timeZones';
import type { PickerOption } from '../ui/pickerOptions';

const COUNTRY_KEYWORDS: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK Britain England',
  NL: 'Holland',
  SA: 'KSA',
  TR: 'Turkey',
  US: 'USA America',
};
const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'AED', 'INR'];

export const COUNTRY_OPTIONS: PickerOption[] = Object.keys(COUNTRY_NAMES).map((code) => ({
  value: code,
  label: formatCountry(code),
  keywords: `${code} ${COUNTRY_KEYWORDS[code] ?? ''}`,
}));

export const CURRENCY_OPTIONS: PickerOption[] = [
  ...new Set([...COMMON_CURRENCIES, ...Object.keys(CURRENCY_NAMES)]),
].map((code) => ({ value: code, label: code, description: CURRENCY_NAMES[code] }));

/** Includes `currentTimeZone`, because a device can report an alias such as `Asia/Calcutta`. */
export function listTimeZoneOptions(currentTimeZone: string): PickerOption[] {
  return [...new Set([currentTimeZone, ...Object.keys(TIME_ZONE_COUNTRIES)])].map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
    description: getCountryName(TIME_ZONE_COUNTRIES[timeZone] ?? ''),
    keywords: timeZone,
  }));
}
