import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isValidContainerNumber } from '../src/containerNumber';

describe('isValidContainerNumber', () => {
  it.each(['CSQU3054383', 'TCNU7200794', 'TOLU4734787', 'csqu 305438-3'])('accepts %s', (text) => {
    expect(isValidContainerNumber(text)).toBe(true);
  });

  it('reads a remainder of 10 as the check digit 0', () => {
    expect(isValidContainerNumber('GYOU4047990')).toBe(true);
  });

  it.each(['CSQU3054384', 'CSQU305438', 'CSQ13054383', 'CSQU30543833', ''])(
    'rejects "%s"',
    (text) => {
      expect(isValidContainerNumber(text)).toBe(false);
    },
  );

  it('accepts exactly one check digit for any prefix', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[A-Z]{4}\d{6}$/), (prefix) => {
        expect(
          [...'0123456789'].filter((digit) => isValidContainerNumber(prefix + digit)),
        ).toHaveLength(1);
      }),
    );
  });
});
