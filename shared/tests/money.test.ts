import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  convertFromCents,
  convertToBaseCurrency,
  convertToCents,
  roundMoney,
  subtractMoney,
  sumMoney,
} from '../src/money';

const centsArbitrary = fc.integer({ min: -1e13, max: 1e13 });

describe('money', () => {
  it.each([
    ['2.675', '2.68'],
    ['1.005', '1.01'],
    ['2.674', '2.67'],
    ['-2.675', '-2.68'],
    ['-0.001', '0.00'],
  ])('rounds %s half up to %s', (amount, expected) => {
    expect(roundMoney(amount)).toBe(expected);
  });

  it('converts to the base currency with one rounding', () => {
    expect(convertToBaseCurrency('378914.00', '3.6725')).toBe('1391561.67');
  });

  it('converts any number of cents to an amount and back', () => {
    fc.assert(
      fc.property(
        centsArbitrary,
        (cents) => void expect(convertToCents(convertFromCents(cents))).toBe(cents),
      ),
    );
  });

  it('sums amounts exactly as their cents sum', () => {
    fc.assert(
      fc.property(fc.array(centsArbitrary), (allCents) => {
        const expected = convertFromCents(allCents.reduce((total, cents) => total + cents, 0));
        expect(sumMoney(allCents.map(convertFromCents))).toBe(expected);
      }),
    );
  });

  it('restores an amount when an addition is subtracted', () => {
    fc.assert(
      fc.property(
        centsArbitrary.map(convertFromCents),
        centsArbitrary.map(convertFromCents),
        (amount, addition) => {
          expect(subtractMoney(sumMoney([amount, addition]), addition)).toBe(amount);
        },
      ),
    );
  });
});
