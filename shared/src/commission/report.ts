import Big from 'big.js';
import type { Receivable } from '../records/billing';
import type {
  CommissionLineFields,
  CommissionLineStatus,
  CommissionPayout,
  CommissionPolicy,
} from '../records/commission';
import type { Decimal, IsoDate, IsoMonth } from '../values';
import { hasNoRate, isPayable, needsPolicy, sumLines } from './lines';
import type { MonthState } from './months';

interface CommissionTotals {
  /** The sum of the lines of each status. */
  amounts: Record<CommissionLineStatus, Decimal>;
  payable: Decimal;
  /** `creditedCount` and `carriedCount` exclude lines without a rate. */
  creditedCount: number;
  carriedCount: number;
  adjustmentCount: number;
  noRateCount: number;
}

export interface TraderCommission extends CommissionTotals {
  traderId: string;
  traderName: string;
  /** The distinct rates of the trader's lines, ascending. */
  ratePercents: Decimal[];
  /** The earliest contract date among the lines that still need a policy. */
  missingPolicyDate: IsoDate | null;
  payout: Pick<CommissionPayout, 'amountBase' | 'date' | 'reference'> | null;
}

export interface ReportLine extends CommissionLineFields {
  id: string;
  traderName: string;
  needsPolicy: boolean;
  /** The shipment's invoice as it is now, in a locked month too. */
  invoice: Pick<Receivable, 'number' | 'status'> | null;
}

export interface CommissionSummary {
  month: IsoMonth;
  state: MonthState;
  totals: CommissionTotals;
  traders: TraderCommission[];
}

export interface CommissionReport extends CommissionSummary {
  lines: ReportLine[];
}

/** The order in which reports list a trader's lines. */
export const LINE_STATUSES: readonly CommissionLineStatus[] = [
  'OpeningDeficit',
  'Credited',
  'Adjustment',
  'ClosingDeficit',
  'CarriedForward',
];

export const LINE_FILTERS = ['all', 'credited', 'adjustments', 'carried', 'noRate'] as const;
export type LineFilter = (typeof LINE_FILTERS)[number];

const LINE_PREDICATES: Record<LineFilter, (line: CommissionLineFields) => boolean> = {
  all: () => true,
  credited: (line) => line.status === 'Credited' && !hasNoRate(line),
  adjustments: (line) => line.status === 'Adjustment',
  carried: (line) => line.status === 'CarriedForward' && !hasNoRate(line),
  noRate: hasNoRate,
};

export function getLineId({ month, status, shipmentId, traderId }: CommissionLineFields): string {
  return `${month}_${status}_${shipmentId ?? traderId}`;
}

export function selectLines<Line extends CommissionLineFields>(
  lines: readonly Line[],
  filter: LineFilter,
): Line[] {
  return lines.filter(LINE_PREDICATES[filter]);
}

export function calculateTotals(lines: readonly CommissionLineFields[]): CommissionTotals {
  const amountEntries = LINE_STATUSES.map((status) => [
    status,
    sumLines(lines.filter((line) => line.status === status)),
  ]);
  return {
    amounts: Object.fromEntries(amountEntries),
    payable: sumLines(lines.filter(isPayable)),
    creditedCount: selectLines(lines, 'credited').length,
    carriedCount: selectLines(lines, 'carried').length,
    adjustmentCount: selectLines(lines, 'adjustments').length,
    noRateCount: selectLines(lines, 'noRate').length,
  };
}

export function hasPayableAmount({ payable }: CommissionTotals): boolean {
  return new Big(payable).gt(0);
}

export function isAwaitingPayout(trader: TraderCommission, state: MonthState): boolean {
  return state === 'Locked' && trader.payout === null && hasPayableAmount(trader);
}

/** Returns a row for each trader with a line, by payable amount descending. */
export function summarizeTraders(
  lines: readonly CommissionLineFields[],
  policies: readonly CommissionPolicy[],
  payouts: readonly CommissionPayout[],
  getTraderName: (traderId: string) => string,
): TraderCommission[] {
  const traders = [...new Set(lines.map((line) => line.traderId))].map((traderId) => {
    const traderLines = lines.filter((line) => line.traderId === traderId);
    const calculations = traderLines.flatMap((line) => line.calculation ?? []);
    const rates = calculations.flatMap(({ policy }) =>
      policy ? new Big(policy.ratePercent).toFixed() : [],
    );
    const uncoveredDates = traderLines
      .filter((line) => needsPolicy(line, policies))
      .flatMap((line) => line.calculation?.contractDate ?? []);
    const payout = payouts.find((candidate) => candidate.traderId === traderId);
    return {
      ...calculateTotals(traderLines),
      traderId,
      traderName: getTraderName(traderId),
      ratePercents: [...new Set(rates)].sort((first, second) => new Big(first).cmp(second)),
      missingPolicyDate: uncoveredDates.sort()[0] ?? null,
      payout: payout
        ? { amountBase: payout.amountBase, date: payout.date, reference: payout.reference }
        : null,
    };
  });
  return traders.sort(
    (first, second) =>
      new Big(second.payable).cmp(first.payable) ||
      first.traderName.localeCompare(second.traderName),
  );
}

/** Orders by trader, then status, contract and shipment. */
export function compareReportLines(first: ReportLine, second: ReportLine): number {
  const getContractNumber = (line: ReportLine): string => line.calculation?.contractNumber ?? '';
  return (
    first.traderName.localeCompare(second.traderName) ||
    first.traderId.localeCompare(second.traderId) ||
    LINE_STATUSES.indexOf(first.status) - LINE_STATUSES.indexOf(second.status) ||
    getContractNumber(first).localeCompare(getContractNumber(second)) ||
    (first.calculation?.sequenceNumber ?? 0) - (second.calculation?.sequenceNumber ?? 0)
  );
}
