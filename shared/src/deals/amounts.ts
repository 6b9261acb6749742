import Big from 'big.js';
import { roundMoney } from '../money';
import type { Decimal } from '../values';

export const ZERO_AMOUNT: Decimal = '0.00';

export function isPositiveDecimal(value: Decimal): boolean {
  return new Big(value).gt(0);
}

export function getMinAmount(first: Decimal, ...others: Decimal[]): Decimal {
  return roundMoney(
    others.reduce((min, value) => (min.gt(value) ? new Big(value) : min), new Big(first)),
  );
}
