import Big from 'big.js';
import { AppError } from '../errors';
import { formatAmount } from '../format';
import { convertToCents, roundMoney } from '../money';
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

/** `'348373.73'` → `348,374` */
export function formatWholeNumber(value: Decimal): string {
  return formatAmount(new Big(value).round().toFixed()).replace(/\.00$/, '');
}

export function getAbsoluteAmount(amount: Decimal): Decimal {
  return roundMoney(new Big(amount).abs());
}

/** Rejects an amount whose cents Firestore could not sum exactly. */
export function assertSummableAmount(amount: Decimal): void {
  if (!Number.isSafeInteger(convertToCents(amount))) {
    throw new AppError(
      'total-too-large',
      `amount in cents must be a safe integer, received ${amount}`,
    );
  }
}
