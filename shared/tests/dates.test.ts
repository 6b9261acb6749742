import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { addDays, addMonths, countDaysBetween, getBusinessDate, getDayStart } from '../src/dates';
import { formatDate } from '../src/format';

const TIME_ZONES = [
  'Asia/Dubai',
  'Asia/Kolkata',
  'America/Los_Angeles',
  'America/Santiago',
  'Africa/Cairo',
  'Pacific/Kiritimati',
  'Europe/London',
];
const dateArbitrary = fc
  .integer({ min: 0, max: 3650 })
  .map((dayCount) => addDays('2022-01-01', dayCount));

afterEach(() => vi.unstubAllEnvs());

describe('dates', () => {
  it("uses the company's time zone for the business date", () => {
    expect(getBusinessDate(new Date('2027-03-31T20:30Z'), 'Asia/Dubai')).toBe('2027-04-01');
  });

  it('starts a day at the first instant that has its date', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.constantFrom(...TIME_ZONES), (date, timeZone) => {
        const dayStart = getDayStart(date, timeZone);
        expect([
          getBusinessDate(dayStart - 1, timeZone),
          getBusinessDate(dayStart, timeZone),
        ]).toEqual([addDays(date, -1), date]);
      }),
    );
  });

  it('starts a day at 01:00 when daylight saving skips midnight', () => {
    expect(getDayStart('2024-09-08', 'America/Santiago')).toBe(
      Date.parse('2024-09-08T01:00-03:00'),
    );
  });

  it('counts the days that were added', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -999, max: 999 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
    );
  });

  it('adds months across a year boundary', () => {
    expect(addMonths('2027-01', -2)).toBe('2026-11');
  });

  it.each(TIME_ZONES)('formats a business date the same on a device in %s', (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(formatDate('2027-03-31')).toBe('31 Mar 2027');
  });
});
