import Big from 'big.js';
import { countDaysBetween } from './dates';
import { AppError } from './errors';
import { getConversionFactor } from './exchangeRates';
import type { LineInput } from './lineInput';
import { roundMoney, roundTonnes, subtractMoney, sumMoney, sumTonnes } from './money';
import type { DatedRate, PriceQuote } from './records/price';
import type { LmePricing, QuoteLine } from './records/quotation';
import type { CurrencyCode, Decimal, IsoDate } from './values';

export const LME_CURRENCY = 'USD';

const MAX_PRICE_AGE_DAYS = 3;
const MAX_TOTAL = '999999999999.99';

/** What prices the LME-linked lines of a document in `currency`. */
export interface MarketData {
  currency: CurrencyCode;
  prices: readonly Pick<PriceQuote, 'metal' | 'priceUsdPerTonne' | 'priceDate'>[];
  /** The rate between USD and `currency`, in either direction; `null` for USD or if none exists. */
  usdRate: DatedRate | null;
}

export function calculateLineTotal(tonnes: Decimal, unitPrice: Decimal): Decimal {
  return roundMoney(new Big(tonnes).times(unitPrice));
}

export function sumLineTotals(lines: readonly Pick<QuoteLine, 'total'>[]): Decimal {
  return sumMoney(lines.map((line) => line.total));
}

export function sumLineTonnes(lines: readonly Pick<QuoteLine, 'tonnes'>[]): Decimal {
  return sumTonnes(lines.map((line) => line.tonnes));
}

/** (LME price × percent + premium), converted from USD and then rounded once. */
function calculateLmeUnitPrice({
  lmePrice,
  percent,
  premiumUsd,
  exchangeRate,
}: LmePricing): Decimal {
  const usdPrice = new Big(lmePrice).times(percent).div(100).plus(premiumUsd);
  return roundMoney(
    exchangeRate ? usdPrice.times(getConversionFactor(exchangeRate, LME_CURRENCY)) : usdPrice,
  );
}

function buildLmePricing(input: LineInput, { currency, prices, usdRate }: MarketData): LmePricing {
  const price = prices.find(({ metal }) => metal === input.lmeMetal);
  if (!price) {
    throw new AppError('lme-price-missing', `No price exists for lmeMetal ${input.lmeMetal}`, {
      metal: input.lmeMetal,
    });
  }
  if (currency !== LME_CURRENCY && !usdRate) {
    throw new AppError('usd-rate-missing', `No rate exists between USD and ${currency}`, {
      currency,
    });
  }
  return {
    metal: price.metal,
    percent: input.lmePercent,
    premiumUsd: subtractMoney(input.premiumUsd || '0', input.discountUsd || '0'),
    lmePrice: price.priceUsdPerTonne,
    priceDate: price.priceDate,
    exchangeRate: usdRate,
  };
}

/** Prices a valid `input`. Throws an `AppError` when `market` lacks its LME price or USD rate. */
export function priceLine(input: LineInput, market: MarketData): QuoteLine {
  const { grade } = input;
  const lme = input.priceBasis === 'lme' ? buildLmePricing(input, market) : null;
  const unitPrice = lme ? calculateLmeUnitPrice(lme) : roundMoney(input.unitPrice);
  if (new Big(unitPrice).lte(0)) {
    throw new AppError(
      'unit-price-not-positive',
      `unitPrice must be positive, received ${unitPrice}`,
      { grade },
    );
  }
  const tonnes = roundTonnes(input.tonnes);
  return { grade, tonnes, unitPrice, total: calculateLineTotal(tonnes, unitPrice), lme };
}

export function priceLines(
  inputs: readonly LineInput[],
  market: MarketData,
): { lines: QuoteLine[]; total: Decimal } {
  const lines = inputs.map((input) => priceLine(input, market));
  const total = sumLineTotals(lines);
  if (new Big(total).gt(MAX_TOTAL)) {
    throw new AppError('total-too-large', `total must be at most ${MAX_TOTAL}, received ${total}`);
  }
  return { lines, total };
}

export function isOldPrice(priceDate: IsoDate, today: IsoDate): boolean {
  return countDaysBetween(priceDate, today) > MAX_PRICE_AGE_DAYS;
}
