import Big from 'big.js';
import { roundMoney } from '../money';
import type { Contract } from '../records/contract';
import type { Decimal } from '../values';
import { getMinAmount, isPositiveDecimal, ZERO_AMOUNT } from './amounts';
import { isEveryLineFulfilled, type ShipmentQuantities } from './contractProgress';

export function calculateAdvance(total: Decimal, advancePercent: Decimal): Decimal {
  return roundMoney(new Big(total).times(advancePercent).div(100));
}

/**
 * Returns the part of the advance that an invoice of `shipmentValue` deducts. `shipments` are all
 * of the contract's, with the invoiced one already Shipped.
 */
export function calculateAdvanceDeduction(
  contract: Contract,
  shipmentValue: Decimal,
  shipments: readonly ShipmentQuantities[],
): Decimal {
  const { advanceAmount, undeductedAdvance, total } = contract;
  if (!isPositiveDecimal(undeductedAdvance)) return ZERO_AMOUNT;
  const share = isEveryLineFulfilled(contract, shipments)
    ? undeductedAdvance
    : roundMoney(new Big(advanceAmount).times(shipmentValue).div(total));
  return getMinAmount(share, undeductedAdvance, shipmentValue);
}
