import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/dates';
import { applyPointChanges } from '../../src/prices/history';
import { calculatePriceMove, findPriceWarning } from '../../src/prices/movement';
import { dailyPricesSchema } from '../../src/prices/priceForm';
import { findLowAndHigh, selectRangePoints } from '../../src/prices/ranges';

describe('calculatePriceMove', () => {
  it.each([
    ['9326.00', '9412.50', { direction: 'up', amount: '86.50', percent: '0.93' }],
    ['2000.00', '1993.00', { direction: 'down', amount: '7.00', percent: '0.35' }],
    ['2000.00', '2000', { direction: 'flat', amount: '0.00', percent: '0.00' }],
  ])('compares %s with %s', (previousPrice, price, expected) => {
    expect(calculatePriceMove(previousPrice, price)).toEqual(expected);
  });
});

describe('findPriceWarning', () => {
  it.each([
    ['9900.00', '9000', undefined],
    ['9900.01', '9000', 'large-move'],
    ['8100.00', '9000', undefined],
    ['8099.99', '9000', 'large-move'],
    ['100.00', undefined, undefined],
    ['99.99', undefined, 'low-price'],
    ['4.27', '9000', 'low-price'],
  ])('judges %s after %s as %s', (price, previousPrice, expected) => {
    expect(findPriceWarning(price, previousPrice)).toBe(expected);
  });
});

describe('applyPointChanges', () => {
  const changeArbitrary = fc.record({
    date: fc.nat(20).map((dayCount) => addDays('2026-01-25', dayCount)),
    price: fc.option(fc.integer({ min: 1, max: 9999 }).map(String)),
  });

  it('gives the same history for one batch of changes as for two', () => {
    fc.assert(
      fc.property(fc.array(changeArbitrary), fc.array(changeArbitrary), (first, second) => {
        expect(applyPointChanges(applyPointChanges([], first), second)).toEqual(
          applyPointChanges([], [...first, ...second]),
        );
      }),
    );
  });
});

describe('price ranges', () => {
  const points = [
    { date: '2026-02-01', price: '10100.00' },
    { date: '2026-02-24', price: '9800.00' },
    { date: '2026-03-03', price: '9900.00' },
  ];

  it('counts a range back from the latest price', () => {
    expect(selectRangePoints(points, 'week')).toEqual(points.slice(1));
  });

  it('compares prices as numbers', () => {
    expect(findLowAndHigh(points)).toEqual({ low: '9800.00', high: '10100.00' });
  });
});

describe('dailyPricesSchema', () => {
  it.each([
    ['0', 'validation.positive'],
    ['9000.123', 'validation.tooManyDecimals'],
    ['abc', 'validation.number'],
    ['', undefined],
  ])('reports the price "%s" as %s', (copper, expected) => {
    const result = dailyPricesSchema.safeParse({ date: '2026-03-02', prices: { copper } });

    expect(result.error?.issues[0]?.message).toBe(expected);
  });
});
