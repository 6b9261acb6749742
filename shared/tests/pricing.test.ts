import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertToLineInput, EMPTY_LINE_INPUT, type LineInput } from '../src/lineInput';
import {
  calculateLineTotal,
  isOldPrice,
  priceLine,
  priceLines,
  type MarketData,
} from '../src/pricing';

const PRICE_DATE = '2026-03-02';
const EUR_RATE = { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.0776', date: PRICE_DATE };
const AED_RATE = { fromCurrency: 'USD', toCurrency: 'AED', rate: '3.6725', date: PRICE_DATE };

function buildMarket(copperPrice: string, overrides = {}): MarketData {
  const prices = [
    { metal: 'copper', priceUsdPerTonne: copperPrice, priceDate: PRICE_DATE },
  ] as const;
  return { currency: 'USD', prices, usdRate: null, ...overrides };
}

function buildLine(overrides = {}): LineInput {
  return {
    ...EMPTY_LINE_INPUT,
    grade: 'Copper',
    tonnes: '20',
    priceBasis: 'lme',
    lmeMetal: 'copper',
    lmePercent: '80',
    ...overrides,
  };
}

function generateDecimal(min: number, max: number, scale: number) {
  return fc
    .integer({ min: min * scale, max: max * scale })
    .map((value) => new Big(value).div(scale).toFixed());
}

const arbitraryPrice = generateDecimal(1_000, 50_000, 100);
const arbitraryLine = fc
  .record({
    tonnes: generateDecimal(1, 5_000, 1_000),
    priceBasis: fc.constantFrom('fixed', 'lme'),
    unitPrice: arbitraryPrice,
    lmePercent: generateDecimal(20, 100, 100),
    premiumUsd: generateDecimal(0, 150, 100),
    discountUsd: generateDecimal(0, 150, 100),
  })
  .map(buildLine);

describe('priceLine', () => {
  it('prices 80% of 9,000 at 7,200 and stores the LME price and its date', () => {
    expect(priceLine(buildLine(), buildMarket('9000'))).toMatchObject({
      unitPrice: '7200.00',
      total: '144000.00',
      lme: { lmePrice: '9000', priceDate: PRICE_DATE, exchangeRate: null },
    });
  });

  it('multiplies the rounded unit price', () => {
    const line = priceLine(buildLine({ tonnes: '25', lmePercent: '92.5' }), buildMarket('9412.50'));

    expect(line).toMatchObject({ unitPrice: '8706.56', total: '217664.00' });
  });

  it('converts through a rate that is quoted towards USD', () => {
    const line = priceLine(
      buildLine(),
      buildMarket('9000', { currency: 'EUR', usdRate: EUR_RATE }),
    );

    expect(line).toMatchObject({
      unitPrice: '6681.51',
      total: '133630.20',
      lme: { exchangeRate: EUR_RATE },
    });
  });

  it('adds the premium in USD and rounds only after converting', () => {
    const market = buildMarket('9412.50', { currency: 'AED', usdRate: AED_RATE });

    // 8,726.5625 × 3.6725 = 32,048.3008; rounding the USD price first would give 32,048.29.
    expect(priceLine(buildLine({ lmePercent: '92.5', premiumUsd: '20' }), market).unitPrice).toBe(
      '32048.30',
    );
  });

  it('subtracts a discount', () => {
    expect(priceLine(buildLine({ discountUsd: '45.50' }), buildMarket('9000')).unitPrice).toBe(
      '7154.50',
    );
  });

  it('prices a fixed line without any market data', () => {
    const line = priceLine(buildLine({ priceBasis: 'fixed', unitPrice: '2150' }), {
      currency: 'EUR',
      prices: [],
      usdRate: null,
    });

    expect(line).toMatchObject({ total: '43000.00', lme: null });
  });

  it.each([
    ['lme-price-missing', { lmeMetal: 'zinc' }, {}],
    ['usd-rate-missing', {}, { currency: 'EUR' }],
    ['unit-price-not-positive', { discountUsd: '7200' }, {}],
  ])('throws %s', (code, lineOverrides, marketOverrides) => {
    expect(() => priceLine(buildLine(lineOverrides), buildMarket('9000', marketOverrides))).toThrow(
      expect.objectContaining({ code }),
    );
  });

  it('gives the same line when it is repriced in an unchanged market', () => {
    fc.assert(
      fc.property(arbitraryLine, arbitraryPrice, (input, price) => {
        const market = buildMarket(price, { currency: 'EUR', usdRate: EUR_RATE });
        const line = priceLine(input, market);

        expect(priceLine(convertToLineInput(line), market)).toEqual(line);
      }),
    );
  });

  it('never lowers a price when the LME price rises', () => {
    fc.assert(
      fc.property(
        arbitraryLine,
        arbitraryPrice,
        generateDecimal(0, 500, 100),
        (input, price, increase) => {
          const lowerLine = priceLine(input, buildMarket(price));
          const higherLine = priceLine(input, buildMarket(new Big(price).plus(increase).toFixed()));

          expect(new Big(higherLine.total).gte(lowerLine.total)).toBe(true);
        },
      ),
    );
  });
});

describe('priceLines', () => {
  it('totals fixed and LME-linked lines', () => {
    const inputs = [
      buildLine({ priceBasis: 'fixed', tonnes: '75', unitPrice: '2150' }),
      buildLine({ tonnes: '25', lmePercent: '92.5' }),
    ];

    expect(priceLines(inputs, buildMarket('9412.50')).total).toBe('378914.00');
  });

  it('rejects a total of more than 12 integer digits', () => {
    const input = buildLine({ priceBasis: 'fixed', tonnes: '1000000', unitPrice: '1000000' });

    expect(() => priceLines([input], buildMarket('9000'))).toThrow(
      expect.objectContaining({ code: 'total-too-large' }),
    );
  });
});

describe('calculateLineTotal', () => {
  it.each([
    ['77.420', '2150', '166453.00'],
    ['0.005', '1', '0.01'],
  ])('%s t at %s is %s', (tonnes, unitPrice, expected) => {
    expect(calculateLineTotal(tonnes, unitPrice)).toBe(expected);
  });
});

describe('isOldPrice', () => {
  it.each([
    ['2026-03-05', false],
    ['2026-03-06', true],
  ])('on %s, a price of 2 March is old: %s', (today, expected) => {
    expect(isOldPrice(PRICE_DATE, today)).toBe(expected);
  });
});
