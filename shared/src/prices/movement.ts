import Big from 'big.js';
import { subtractMoney } from '../money';
import type { Decimal } from '../values';

const MAX_USUAL_MOVE_PERCENT = 10;
const MIN_USUAL_PRICE = 100;

export interface PriceMove {
  direction: 'up' | 'down' | 'flat';
  /** Unsigned, in USD per tonne. */
  amount: Decimal;
  /** Unsigned, with 2 decimal places. */
  percent: Decimal;
}

export function calculatePriceMove(previousPrice: Decimal, price: Decimal): PriceMove {
  const difference = new Big(subtractMoney(price, previousPrice));
  const direction = difference.gt(0) ? 'up' : 'down';
  return {
    direction: difference.eq(0) ? 'flat' : direction,
    amount: difference.abs().toFixed(2),
    percent: difference.abs().times(100).div(previousPrice).toFixed(2),
  };
}

export function isLargeMove(previousValue: Decimal, value: Decimal): boolean {
  const maxMove = new Big(previousValue).times(MAX_USUAL_MOVE_PERCENT).div(100);
  return new Big(value).minus(previousValue).abs().gt(maxMove);
}

/** `low-price` is probably a price per pound. */
export type PriceWarning = 'low-price' | 'large-move';

/** Returns the reason, if any, why `price` needs the Admin's confirmation. */
export function findPriceWarning(
  price: Decimal,
  previousPrice: Decimal | undefined,
): PriceWarning | undefined {
  if (new Big(price).lt(MIN_USUAL_PRICE)) return 'low-price';
  return previousPrice && isLargeMove(previousPrice, price) ? 'large-move' : undefined;
}
