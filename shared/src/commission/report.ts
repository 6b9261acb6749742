import Big from 'big.js';
import type { Receivable } from '../records/billing';
import type {
  CommissionLineFields,
  CommissionLineStatus,
  CommissionPayout,
} from '../records/commission';
import type { Decimal, IsoDate, IsoMonth } from '../values';
import { hasNoRate, isPayable, sumLines } from './lines';
import type { MonthState } from './months';

export interface CommissionTotals {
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
  /** The earliest contract date among the lines without a rate. */
  firstNoRateDate: IsoDate | null;
  payout: Pick<CommissionPayout, 'amountBase' | 'date' | 'reference'> | null;
}

export interface ReportLine extends CommissionLineFields {
  id: string;
  traderName: string;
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

export function getLineId({ month, status, shipmentId, traderId }: CommissionLineFields): string {
  return `${month}_${status}_${shipmentId ?? traderId}`;
}

export function calculateTotals(lines: readonly CommissionLineFields[]): CommissionTotals {
  const selectLines = (status: CommissionLineStatus): CommissionLineFields[] =>
    lines.filter((line) => line.status === status);
  const amountEntries = LINE_STATUSES.map((status) => [status, sumLines(selectLines(status))]);
  return {
    amounts: Object.fromEntries(amountEntries),
    payable: sumLines(lines.filter(isPayable)),
    creditedCount: selectLines('Credited').filter((line) => !hasNoRate(line)).length,
    carriedCount: selectLines('CarriedForward').filter((line) => !hasNoRate(line)).length,
    adjustmentCount: selectLines('Adjustment').length,
    noRateCount: lines.filter(hasNoRate).length,
  };
}

export function hasPayableAmount({ payable }: CommissionTotals): boolean {
  return new Big(payable).gt(0);
}

/** Returns a row for each trader with a line, by payable amount descending. */
export function summarizeTraders(
  lines: readonly CommissionLineFields[],
  payouts: readonly CommissionPayout[],
  getTraderName: (traderId: string) => string,
): TraderCommission[] {
  const traders = [...new Set(lines.map((line) => line.traderId))].map((traderId) => {
    const traderLines = lines.filter((line) => line.traderId === traderId);
    const calculations = traderLines.flatMap((line) => line.calculation ?? []);
    const rates = calculations.flatMap(({ policy }) =>
      policy ? new Big(policy.ratePercent).toFixed() : [],
    );
    const noRateDates = calculations.flatMap(({ policy, contractDate }) =>
      policy ? [] : contractDate,
    );
    const payout = payouts.find((candidate) => candidate.traderId === traderId);
    return {
      ...calculateTotals(traderLines),
      traderId,
      traderName: getTraderName(traderId),
      ratePercents: [...new Set(rates)].sort((first, second) => new Big(first).cmp(second)),
      firstNoRateDate: noRateDates.sort()[0] ?? null,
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
