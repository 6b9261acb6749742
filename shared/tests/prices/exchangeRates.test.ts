import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  datedRateSchema,
  formatExchangeRate,
  getConversionFactor,
  getExchangeRateId,
} from '../../src/exchangeRates';

const USD_TO_AED = { fromCurrency: 'USD', toCurrency: 'AED', rate: '3.6725', date: '2026-03-05' };

describe('exchange rates', () => {
  it('applies a rate unchanged in its own direction', () => {
    expect(getConversionFactor(USD_TO_AED, 'USD')).toBe('3.6725');
  });

  it('inverts a rate to 10 significant digits', () => {
    expect(getConversionFactor(USD_TO_AED, 'AED')).toBe('0.2722940776');
    expect(getConversionFactor({ ...USD_TO_AED, rate: '16250' }, 'AED')).toBe('0.00006153846154');
  });

  it('derives no cross rate', () => {
    expect(() => getConversionFactor(USD_TO_AED, 'EUR')).toThrow(RangeError);
  });

  it('keeps the product of a rate and its inverse within 1e-9 of 1', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e9 }), (tenThousandths) => {
        const rate = new Big(tenThousandths).div(10_000).toFixed();
        const inverse = getConversionFactor({ ...USD_TO_AED, rate }, 'AED');
        return new Big(rate).times(inverse).minus(1).abs().lt('1e-9');
      }),
    );
  });

  it('formats a rate with its direction', () => {
    expect(formatExchangeRate({ ...USD_TO_AED, rate: '3.67250' })).toBe('1 USD = 3.6725 AED');
  });

  it('gives both directions of a pair one id per date', () => {
    const reversedRate = { ...USD_TO_AED, fromCurrency: 'AED', toCurrency: 'USD' };

    expect(getExchangeRateId(reversedRate)).toBe(getExchangeRateId(USD_TO_AED));
  });

  it('rejects a rate between equal currencies', () => {
    expect(datedRateSchema.safeParse({ ...USD_TO_AED, toCurrency: 'USD' }).success).toBe(false);
  });
});
