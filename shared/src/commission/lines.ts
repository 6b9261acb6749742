import Big from 'big.js';
import { getMonth } from '../dates';
import { subtractMoney, sumMoney } from '../money';
import type {
  CommissionLineFields,
  CommissionLineStatus,
  CommissionPolicy,
} from '../records/commission';
import type { Shipment } from '../records/shipment';
import type { Decimal, IsoMonth } from '../values';
import { buildCalculation, findEffectivePolicy, selectTraderPolicies } from './calculation';

interface MonthInput {
  month: IsoMonth;
  /** Shipments that have no line in `month` are ignored. */
  shipments: readonly Shipment[];
  policies: readonly CommissionPolicy[];
  /** Empty unless `month` is the first unlocked month. */
  adjustmentLines: readonly CommissionLineFields[];
  /** Lines of the preceding month. Only the `ClosingDeficit` lines are used. */
  previousLines: readonly CommissionLineFields[];
}

export function hasNoRate(line: CommissionLineFields): boolean {
  return line.calculation?.policy === null;
}

/** False for a line that was locked without a rate and that a later policy has since covered. */
export function needsPolicy(
  line: CommissionLineFields,
  policies: readonly CommissionPolicy[],
): boolean {
  const { traderId, calculation } = line;
  if (!calculation || calculation.policy) return false;
  return !findEffectivePolicy(selectTraderPolicies(policies, traderId), calculation.contractDate);
}

export function isPayable(line: CommissionLineFields): boolean {
  return line.status !== 'CarriedForward';
}

export function sumLines(lines: readonly CommissionLineFields[]): Decimal {
  return sumMoney(lines.map((line) => line.amountBase));
}

function findLineStatus(shipment: Shipment, month: IsoMonth): CommissionLineStatus | undefined {
  if (getMonth(shipment.contractDate) > month) return undefined;
  if (shipment.deliveredAt === null)
    return shipment.isContractClosed ? undefined : 'CarriedForward';
  const deliveryMonth = getMonth(shipment.deliveredAt);
  if (deliveryMonth === month) return 'Credited';
  return deliveryMonth > month ? 'CarriedForward' : undefined;
}

/** Returns a line for the negation of `offsetAmount`. */
function buildDeficitLine(
  fields: Pick<CommissionLineFields, 'traderId' | 'month' | 'status'>,
  offsetAmount: Decimal,
): CommissionLineFields {
  const amountBase = subtractMoney('0', offsetAmount);
  return { ...fields, amountBase, shipmentId: null, calculation: null, adjustment: null };
}

function buildShipmentLines({ month, shipments, policies }: MonthInput): CommissionLineFields[] {
  return shipments.flatMap((shipment) => {
    const status = findLineStatus(shipment, month);
    if (!status) return [];
    const calculation = buildCalculation(shipment, policies);
    return {
      traderId: shipment.traderId,
      month,
      status,
      amountBase: calculation.commission,
      shipmentId: shipment.id,
      calculation,
      adjustment: null,
    };
  });
}

/** Calculates an unlocked month. Each trader's payable lines sum to 0 or more. */
export function buildMonthLines(input: MonthInput): CommissionLineFields[] {
  const { month, adjustmentLines, previousLines } = input;
  const openingLines = previousLines
    .filter((line) => line.status === 'ClosingDeficit')
    .map(({ traderId, amountBase }) =>
      buildDeficitLine({ traderId, month, status: 'OpeningDeficit' }, amountBase),
    );
  const lines = [...openingLines, ...buildShipmentLines(input), ...adjustmentLines];

  const closingLines = [...new Set(lines.map((line) => line.traderId))].flatMap((traderId) => {
    const total = sumLines(lines.filter((line) => line.traderId === traderId && isPayable(line)));
    if (new Big(total).gte(0)) return [];
    return buildDeficitLine({ traderId, month, status: 'ClosingDeficit' }, total);
  });
  return [...lines, ...closingLines];
}
