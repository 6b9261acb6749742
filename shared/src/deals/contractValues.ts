import { convertToBaseCurrency, convertToCents } from '../money';
import { priceLines, type MarketData } from '../pricing';
import type { Contract, ContractTerms } from '../records/contract';
import type { Decimal } from '../values';
import { calculateAdvance } from './advance';
import { assertSummableAmount } from './amounts';
import { DEFAULT_TERMS_INPUT, type ContractInput, type ContractTermsInput } from './contractInput';

/** The quotation that a contract is created from, or the contract that is being edited. */
export type AgreedPricing = Pick<Contract, 'currency' | 'lines'>;

export type ContractValues = Pick<
  Contract,
  | 'contractDate'
  | 'currency'
  | 'fxToBase'
  | 'lines'
  | 'total'
  | 'baseValue'
  | 'baseValueCents'
  | 'terms'
  | 'allocatedTonnes'
  | 'advanceAmount'
  | 'undeductedAdvance'
>;

/** Returns `market` with the LME prices and USD rate of `agreed` in place of the current ones. */
export function applyAgreedPricing(
  market: MarketData,
  agreed: AgreedPricing | undefined,
): MarketData {
  const pricings = agreed?.lines.flatMap((line) => line.lme ?? []) ?? [];
  const agreedPrices = pricings.map(({ metal, lmePrice, priceDate }) => ({
    metal,
    priceDate,
    priceUsdPerTonne: lmePrice,
  }));
  const agreedRate = agreed?.currency === market.currency ? pricings[0]?.exchangeRate : undefined;
  return {
    ...market,
    prices: [...agreedPrices, ...market.prices],
    usdRate: agreedRate ?? market.usdRate,
  };
}

function buildTerms(input: ContractTermsInput): ContractTerms {
  return {
    ...input,
    tolerancePercent: input.tolerancePercent || DEFAULT_TERMS_INPUT.tolerancePercent,
    advancePercent: input.advancePercent || DEFAULT_TERMS_INPUT.advancePercent,
    paymentDays: Number(input.paymentDays || DEFAULT_TERMS_INPUT.paymentDays),
  };
}

/** Returns the commercial fields of a contract that has no shipment or receivable yet. */
export function buildContractValues(
  input: ContractInput,
  market: MarketData,
  fxToBase: Decimal,
): ContractValues {
  const { lines, total } = priceLines(input.lines, market);
  const terms = buildTerms(input.terms);
  const baseValue = convertToBaseCurrency(total, fxToBase);
  assertSummableAmount(baseValue);
  const advanceAmount = calculateAdvance(total, terms.advancePercent);
  return {
    contractDate: input.contractDate,
    currency: input.currency,
    fxToBase,
    lines,
    total,
    baseValue,
    baseValueCents: convertToCents(baseValue),
    terms,
    allocatedTonnes: lines.map(() => '0.000'),
    advanceAmount,
    undeductedAdvance: advanceAmount,
  };
}
