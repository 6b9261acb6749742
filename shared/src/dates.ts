import { tzOffset } from '@date-fns/tz/tzOffset';
import type { Instant, IsoDate, IsoMonth } from './values';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Hermes on iOS resolves no time zone alias, and accepts only Apple's name for these zones. */
const PORTABLE_TIME_ZONES = new Map([
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Etc/UTC', 'UTC'],
  ['Europe/Kyiv', 'Europe/Kiev'],
]);

function getPortableTimeZone(timeZone: string): string {
  return PORTABLE_TIME_ZONES.get(timeZone) ?? timeZone;
}

function getUtcDate(instant: Instant): IsoDate {
  return new Date(instant).toISOString().slice(0, 10);
}

function getOffsetMs(instant: Instant, timeZone: string): number {
  return tzOffset(getPortableTimeZone(timeZone), new Date(instant)) * MINUTE_MS;
}

/** Returns the calendar date in `timeZone` at `instant`. */
export function getBusinessDate(instant: Date | Instant, timeZone: string): IsoDate {
  return getUtcDate(Number(instant) + getOffsetMs(Number(instant), timeZone));
}

/** Returns the first instant of `date` in `timeZone`. */
export function getDayStart(date: IsoDate, timeZone: string): Instant {
  const utcMidnight = Date.parse(date);
  // The UTC offset can change near midnight, so the offsets of both adjacent days are candidates.
  const candidates = [utcMidnight - DAY_MS, utcMidnight + DAY_MS]
    .map((instant) => utcMidnight - getOffsetMs(instant, timeZone))
    .filter((instant) => getBusinessDate(instant, timeZone) >= date);
  return Math.min(...candidates);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getMonthStart(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const date = new Date(getMonthStart(month));
  return getMonth(getUtcDate(date.setUTCMonth(date.getUTCMonth() + monthCount)));
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: getPortableTimeZone(timeZone) });
    return true;
  } catch {
    return false;
  }
}
