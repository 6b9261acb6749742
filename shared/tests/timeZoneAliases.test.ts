import { describe, expect, it, vi } from 'vitest';
import { getBusinessDate, isValidTimeZone } from '../src/dates';

const { DateTimeFormat } = Intl;

vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
  if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone information');
  return new DateTimeFormat(locale, options);
});

describe('on an engine that rejects the name Asia/Kolkata', () => {
  it('calculates the date in that zone', () => {
    expect(getBusinessDate(Date.parse('2027-03-31T19:00Z'), 'Asia/Kolkata')).toBe('2027-04-01');
  });

  it('accepts that zone as valid', () => {
    expect(isValidTimeZone('Asia/Kolkata')).toBe(true);
  });
});
