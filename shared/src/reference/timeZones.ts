import type { CountryCode } from '../values';
import timeZoneCountries from './timeZoneCountries.json';

/** The zones of the IANA time zone database (public domain), each with its country. */
export const TIME_ZONE_COUNTRIES: Record<string, CountryCode> = timeZoneCountries;

/** `'America/New_York'` → `New York` */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
