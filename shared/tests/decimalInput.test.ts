import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAmountInput, parseQuantityInput } from '../src/decimalInput';
import { formatAmount } from '../src/format';
import { convertFromCents, roundMoney } from '../src/money';

describe('parseAmountInput', () => {
  it.each([
    ['7,200.50', '7200.5'],
    ['7200,5', '7200.5'],
    ['7.200,50', '7200.5'],
    ['9,000', '9000'],
    ['9.000', '9000'],
    ['1 234 567,89', '1234567.89'],
    ['12,34,567', '1234567'],
    ['٧٢٠٠٫٥', '7200.5'],
    ['.5', '0.5'],
    ['7200.', '7200'],
    ['-35', '-35'],
    ['0.125', '0.125'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseAmountInput(text)).toBe(expected);
  });

  it.each(['', 'abc', '1e5', '1,2,3', '1.2.3', '--5', '.'])('rejects "%s"', (text) => {
    expect(parseAmountInput(text)).toBeUndefined();
  });

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e13, max: 1e13 }).map(convertFromCents), (amount) => {
        expect(roundMoney(parseAmountInput(formatAmount(amount)))).toBe(amount);
      }),
    );
  });
});

describe('parseQuantityInput', () => {
  it.each([
    ['77.420', '.', '77.42'],
    ['77,420', ',', '77.42'],
    ['1,250', '.', '1250'],
    ['92,5', '.', '92.5'],
    ['3.6725', ',', '3.6725'],
  ])('reads %s with the decimal separator "%s" as %s', (text, separator, expected) => {
    expect(parseQuantityInput(text, separator)).toBe(expected);
  });
});
