import { describe, expect, it } from 'vitest';
import { buildCallUrl, buildWhatsAppUrl } from '../../src/crm/phoneUrls';

describe('buildCallUrl', () => {
  it('keeps only the plus sign and the digits', () => {
    expect(buildCallUrl('(+971) 50-123.4567')).toBe('tel:+971501234567');
  });
});

describe('buildWhatsAppUrl', () => {
  it.each(['+44 20 7946 0000', '0044 20 7946 0000', '+44 (0)20 7946 0000'])(
    'reduces %s to its international digits',
    (phone) => {
      expect(buildWhatsAppUrl({ phone })).toBe('https://wa.me/442079460000');
    },
  );

  it('encodes the text, and leaves the recipient open without a phone', () => {
    expect(buildWhatsAppUrl({ text: 'HMS 1&2 #4' })).toBe('https://wa.me/?text=HMS%201%262%20%234');
  });
});
