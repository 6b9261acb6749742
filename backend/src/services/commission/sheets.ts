import {
  ADJUSTMENT_CAUSE_LABELS,
  LINE_STATUS_LABELS,
  MONTH_STATE_LABELS,
} from '@tonnebook/shared/commission/labels';
import { hasNoRate, isPayable } from '@tonnebook/shared/commission/lines';
import type { MonthState } from '@tonnebook/shared/commission/months';
import {
  LINE_STATUSES,
  type CommissionReport,
  type ReportLine,
  type TraderCommission,
} from '@tonnebook/shared/commission/report';
import type { CurrencyCode, IsoMonth } from '@tonnebook/shared/values';
import { buildSheet, type Sheet, type SheetColumn } from '../spreadsheets/sheet';

interface MonthRow {
  month: IsoMonth;
  state: MonthState;
  traderName: string;
}

const MONTH_COLUMNS: SheetColumn<MonthRow>[] = [
  { header: 'Month', type: 'text', getValue: (row) => row.month },
  { header: 'Month status', type: 'text', getValue: (row) => MONTH_STATE_LABELS[row.state] },
  { header: 'Trader', type: 'text', getValue: (row) => row.traderName },
];

const CALCULATION_COLUMNS: SheetColumn<ReportLine>[] = [
  { header: 'Type', type: 'text', getValue: (line) => LINE_STATUS_LABELS[line.status] },
  { header: 'Customer', type: 'text', getValue: (line) => line.calculation?.customerName },
  { header: 'Contract', type: 'text', getValue: (line) => line.calculation?.contractNumber },
  { header: 'Contract date', type: 'date', getValue: (line) => line.calculation?.contractDate },
  { header: 'Shipment', type: 'integer', getValue: (line) => line.calculation?.sequenceNumber },
  { header: 'Delivered', type: 'date', getValue: (line) => line.calculation?.deliveredAt },
  { header: 'Invoice', type: 'text', getValue: (line) => line.invoice?.number },
  { header: 'Invoice status', type: 'text', getValue: (line) => line.invoice?.status },
  { header: 'Currency', type: 'text', getValue: (line) => line.calculation?.currency },
  { header: 'Shipment value', type: 'money', getValue: (line) => line.calculation?.value },
  { header: 'Credit notes', type: 'money', getValue: (line) => line.calculation?.creditNoteTotal },
  { header: 'Exchange rate', type: 'decimal', getValue: (line) => line.calculation?.fxToBase },
  { header: 'Rate %', type: 'decimal', getValue: (line) => line.calculation?.policy?.ratePercent },
  {
    header: 'Rate from',
    type: 'date',
    getValue: (line) => line.calculation?.policy?.effectiveFrom,
  },
];

function buildLineNote(line: ReportLine): string {
  const causes = line.adjustment?.causes.map((cause) => ADJUSTMENT_CAUSE_LABELS[cause]) ?? [];
  return [...causes, ...(hasNoRate(line) ? ['No rate'] : [])].join('; ');
}

/** The Payable column sums to what is paid, for any trader and any range of months. */
export function buildLineSheet(
  reports: readonly CommissionReport[],
  baseCurrency: CurrencyCode,
): Sheet {
  return buildSheet<ReportLine & MonthRow>(
    'Lines',
    [
      ...MONTH_COLUMNS,
      ...CALCULATION_COLUMNS,
      {
        header: `Already locked (${baseCurrency})`,
        type: 'money',
        getValue: (line) => line.adjustment?.lockedAmountBase,
      },
      {
        header: `Payable (${baseCurrency})`,
        type: 'money',
        hasTotal: true,
        getValue: (line) => (isPayable(line) ? line.amountBase : null),
      },
      {
        header: `Carried forward (${baseCurrency})`,
        type: 'money',
        // A shipment is carried in several months, so a total over a range would repeat it.
        hasTotal: reports.length === 1,
        getValue: (line) => (isPayable(line) ? null : line.amountBase),
      },
      { header: 'Note', type: 'text', getValue: buildLineNote },
    ],
    reports.flatMap(({ state, lines }) => lines.map((line) => ({ ...line, state }))),
  );
}

export function buildTraderSheet(
  reports: readonly CommissionReport[],
  baseCurrency: CurrencyCode,
): Sheet {
  const buildAmountColumn = (status: ReportLine['status']): SheetColumn<TraderCommission> => ({
    header: `${LINE_STATUS_LABELS[status]} (${baseCurrency})`,
    type: 'money',
    hasTotal: true,
    getValue: (trader) => trader.amounts[status],
  });
  return buildSheet<TraderCommission & MonthRow>(
    'Traders',
    [
      ...MONTH_COLUMNS,
      {
        header: 'Shipments credited',
        type: 'integer',
        hasTotal: true,
        getValue: (trader) => trader.creditedCount,
      },
      ...LINE_STATUSES.filter((status) => status !== 'CarriedForward').map(buildAmountColumn),
      {
        header: `Payable (${baseCurrency})`,
        type: 'money',
        hasTotal: true,
        getValue: (trader) => trader.payable,
      },
      {
        header: `Paid out (${baseCurrency})`,
        type: 'money',
        hasTotal: true,
        getValue: (trader) => trader.payout?.amountBase,
      },
      { header: 'Payout date', type: 'date', getValue: (trader) => trader.payout?.date },
      { header: 'Payout reference', type: 'text', getValue: (trader) => trader.payout?.reference },
      { header: 'Shipments carried', type: 'integer', getValue: (trader) => trader.carriedCount },
      { ...buildAmountColumn('CarriedForward'), hasTotal: reports.length === 1 },
      { header: 'No rate', type: 'integer', getValue: (trader) => trader.noRateCount },
    ],
    reports.flatMap(({ month, state, traders }) =>
      traders.map((trader) => ({ ...trader, month, state })),
    ),
  );
}
