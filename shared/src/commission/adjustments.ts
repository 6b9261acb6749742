import Big from 'big.js';
import { addMonths, getMonth } from '../dates';
import { subtractMoney, sumMoney } from '../money';
import type {
  AdjustmentCause,
  CommissionCalculation,
  CommissionLineFields,
  CommissionPolicy,
} from '../records/commission';
import type { Shipment } from '../records/shipment';
import type { Decimal, IsoMonth } from '../values';
import { buildCalculation } from './calculation';

interface AdjustmentInput {
  /** The first unlocked month. */
  month: IsoMonth;
  /** Every shipment whose commission may differ from its locked amounts. */
  shipments: readonly Shipment[];
  policies: readonly CommissionPolicy[];
  /** The lines of `shipments` in every locked month. */
  lockedLines: readonly CommissionLineFields[];
}

/** A shipment as of its latest credited line or adjustment, with the sum of all of them. */
interface LockedState {
  calculation: CommissionCalculation;
  month: IsoMonth;
  amountBase: Decimal;
}

function isDeliveredBy({ deliveredAt }: CommissionCalculation, month: IsoMonth): boolean {
  return deliveredAt !== null && getMonth(deliveredAt) <= month;
}

function buildLockedStates(lockedLines: readonly CommissionLineFields[]): Map<string, LockedState> {
  const states = new Map<string, LockedState>();
  const lines = [...lockedLines].sort((first, second) => first.month.localeCompare(second.month));
  for (const { shipmentId, month, status, calculation, amountBase } of lines) {
    if (!shipmentId || !calculation || status === 'CarriedForward') continue;
    const total = sumMoney([states.get(shipmentId)?.amountBase ?? '0', amountBase]);
    states.set(shipmentId, { month, calculation, amountBase: total });
  }
  return states;
}

function listCauses(
  current: CommissionCalculation,
  locked: LockedState | undefined,
  lastLockedMonth: IsoMonth,
): AdjustmentCause[] {
  if (current.deliveredAt === null) return ['deliveryUndone'];
  if (!isDeliveredBy(current, lastLockedMonth)) return ['deliveryPostponed'];
  if (!locked || !isDeliveredBy(locked.calculation, locked.month)) return ['deliveryBackdated'];

  const previous = locked.calculation;
  const comparisons: [AdjustmentCause, Decimal, Decimal][] = [
    ['claim', previous.creditNoteTotal, current.creditNoteTotal],
    ['policyChanged', previous.policy?.ratePercent ?? '0', current.policy?.ratePercent ?? '0'],
    ['valueChanged', previous.value, current.value],
  ];
  return comparisons
    .filter(([, previousValue, currentValue]) => !new Big(previousValue).eq(currentValue))
    .map(([cause]) => cause);
}

/** Returns, per shipment, what the locked months should have credited minus what they did. */
export function buildAdjustmentLines({
  month,
  shipments,
  policies,
  lockedLines,
}: AdjustmentInput): CommissionLineFields[] {
  const lastLockedMonth = addMonths(month, -1);
  const lockedStates = buildLockedStates(lockedLines);
  return shipments.flatMap((shipment) => {
    const { id: shipmentId, traderId } = shipment;
    const calculation = buildCalculation(shipment, policies);
    const locked = lockedStates.get(shipmentId);
    const lockedAmountBase = locked?.amountBase ?? '0.00';
    const earnedAmount = isDeliveredBy(calculation, lastLockedMonth) ? calculation.commission : '0';
    const amountBase = subtractMoney(earnedAmount, lockedAmountBase);
    const causes = listCauses(calculation, locked, lastLockedMonth);
    // No other line would report the missing rate of a delivery backdated into a locked month.
    const needsNoRateFlag = calculation.policy === null && causes.includes('deliveryBackdated');
    if (new Big(amountBase).eq(0) && !needsNoRateFlag) return [];
    const adjustment = { causes, lockedAmountBase };
    return {
      traderId,
      month,
      status: 'Adjustment',
      amountBase,
      shipmentId,
      calculation,
      adjustment,
    };
  });
}
