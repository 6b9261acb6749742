import { describe, expect, it } from 'vitest';
import { getExpiryInstant, getQuotationStatus } from '../src/quotations';

describe('getQuotationStatus', () => {
  it.each([
    ['Sent', '2026-03-05', 'Sent'],
    ['Sent', '2026-03-06', 'Expired'],
    ['Draft', '2026-03-06', 'Expired'],
    ['Accepted', '2026-03-06', 'Accepted'],
  ] as const)(
    'shows a %s quotation that is valid until 5 March on %s as %s',
    (status, today, expected) => {
      expect(getQuotationStatus({ status, validUntil: '2026-03-05' }, today)).toBe(expected);
    },
  );
});

describe('getExpiryInstant', () => {
  it.each([
    ['Asia/Dubai', '2026-03-08T20:00:00Z'],
    ['Pacific/Kiritimati', '2026-03-08T10:00:00Z'],
    ['America/Los_Angeles', '2026-03-09T07:00:00Z'],
  ])('ends 8 March at midnight in %s', (timeZone, expected) => {
    expect(getExpiryInstant('2026-03-08', timeZone)).toBe(Date.parse(expected));
  });
});
