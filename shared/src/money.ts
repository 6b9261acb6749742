import Big from 'big.js';
import type { Decimal } from './values';

/** Rounds half up (away from zero) to 2 decimal places. */
export function roundMoney(amount: Decimal | Big): Decimal {
  return new Big(amount).round(2, Big.roundHalfUp).toFixed(2);
}

/** Rounds half up to 3 decimal places, which is whole kilograms. */
export function roundTonnes(tonnes: Decimal | Big): Decimal {
  return new Big(tonnes).round(3, Big.roundHalfUp).toFixed(3);
}

function sumDecimals(values: readonly Decimal[]): Big {
  return values.reduce((total, value) => total.plus(value), new Big(0));
}

export function sumMoney(amounts: readonly Decimal[]): Decimal {
  return roundMoney(sumDecimals(amounts));
}

export function sumTonnes(quantities: readonly Decimal[]): Decimal {
  return roundTonnes(sumDecimals(quantities));
}

export function subtractMoney(amount: Decimal, deduction: Decimal): Decimal {
  return roundMoney(new Big(amount).minus(deduction));
}

export function convertToBaseCurrency(amount: Decimal, fxToBase: Decimal): Decimal {
  return roundMoney(new Big(amount).times(fxToBase));
}

/** Returns the integer that Firestore sums or sorts in place of the decimal string `amount`. */
export function convertToCents(amount: Decimal): number {
  return new Big(roundMoney(amount)).times(100).toNumber();
}

export function convertFromCents(cents: number): Decimal {
  return roundMoney(new Big(cents).div(100));
}
