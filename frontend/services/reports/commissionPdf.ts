import { hasNoRate } from '@tonnebook/shared/commission/lines';
import type {
  CommissionReport,
  ReportLine,
  TraderCommission,
} from '@tonnebook/shared/commission/report';
import { formatAmount, formatMoney, formatMonth } from '@tonnebook/shared/format';
import { sumMoney } from '@tonnebook/shared/money';
import type { CommissionCalculation } from '@tonnebook/shared/records/commission';
import type { CurrencyCode, IsoDate } from '@tonnebook/shared/values';
import { i18n } from '../i18n';
import type { PdfCell, PdfDocument, PdfTable } from '../pdf/pdfDocument';
import {
  formatInvoiceStatus,
  formatLineReason,
  formatShipmentLabel,
  isReversal,
  listFormulaSteps,
} from './commissionText';

function formatFormula(calculation: CommissionCalculation, baseCurrency: CurrencyCode): string {
  return listFormulaSteps(calculation, baseCurrency).reduce((formula, { operator, value }) => {
    const expression = `${formula} ${operator} ${value}`.trim();
    return operator === '−' ? `(${expression})` : expression;
  }, '');
}

function buildCalculationCell(line: ReportLine, baseCurrency: CurrencyCode): PdfCell {
  const { calculation, adjustment } = line;
  if (!calculation) return formatLineReason(line);
  const lockedAmount = adjustment?.lockedAmountBase ?? '0';
  if (isReversal(line)) return i18n.t('reports.commission.pdf.reversal', { lockedAmount });
  const { policy, commission } = calculation;
  const notes = [
    policy
      ? i18n.t('reports.commission.line.rate', { effectiveFrom: policy.effectiveFrom })
      : i18n.t('reports.commission.noRate'),
    adjustment && i18n.t('reports.commission.pdf.lessLocked', { commission, lockedAmount }),
  ];
  return { text: formatFormula(calculation, baseCurrency), note: notes.filter(Boolean).join('\n') };
}

function buildLineRow(line: ReportLine, baseCurrency: CurrencyCode): PdfCell[] {
  const { calculation } = line;
  return [
    calculation
      ? {
          text: calculation.customerName,
          note: `${formatShipmentLabel(calculation)}\n${formatInvoiceStatus(line)}`,
          isStrong: true,
        }
      : '',
    {
      text: i18n.t(`reports.commission.status.${line.status}`),
      note: calculation ? formatLineReason(line) : '',
    },
    buildCalculationCell(line, baseCurrency),
    hasNoRate(line) && !line.adjustment ? i18n.t('reports.noValue') : formatAmount(line.amountBase),
  ];
}

function buildTraderTable(
  { month, lines }: CommissionReport,
  { traderId, traderName, amounts, payable }: TraderCommission,
  baseCurrency: CurrencyCode,
): PdfTable {
  return {
    type: 'table',
    title: `${traderName} · ${formatMonth(month)}`,
    columns: [
      { label: i18n.t('reports.commission.pdf.shipment') },
      { label: i18n.t('reports.commission.pdf.type') },
      { label: i18n.t('reports.commission.pdf.calculation') },
      { label: baseCurrency, isNumeric: true },
    ],
    rows: lines
      .filter((line) => line.traderId === traderId)
      .map((line) => buildLineRow(line, baseCurrency)),
    totals: [
      {
        label: i18n.t('reports.commission.pdf.carriedTotal'),
        value: formatMoney(amounts.CarriedForward, baseCurrency),
      },
      { label: i18n.t('reports.commission.payable'), value: formatMoney(payable, baseCurrency) },
    ],
  };
}

function buildSummaryTable(
  reports: readonly CommissionReport[],
  baseCurrency: CurrencyCode,
): PdfTable {
  const totalPayable = sumMoney(reports.map((report) => report.totals.payable));
  return {
    type: 'table',
    title: i18n.t('reports.commission.pdf.summaryTitle', { baseCurrency }),
    columns: [
      { label: i18n.t('reports.month') },
      { label: i18n.t('reports.trader') },
      { label: i18n.t('reports.commission.status.Credited'), isNumeric: true },
      { label: i18n.t('reports.commission.filter.adjustments'), isNumeric: true },
      { label: i18n.t('reports.commission.pdf.deficit'), isNumeric: true },
      { label: i18n.t('reports.commission.payable'), isNumeric: true },
    ],
    rows: reports.flatMap(({ month, state, traders }) =>
      traders.map(({ traderName, amounts, payable, payout }) => [
        { text: formatMonth(month), note: i18n.t(`reports.commission.state.${state}`) },
        {
          text: traderName,
          note: payout ? i18n.t('reports.commission.payout.summary', { date: payout.date }) : '',
          isStrong: true,
        },
        formatAmount(amounts.Credited),
        formatAmount(amounts.Adjustment),
        formatAmount(sumMoney([amounts.OpeningDeficit, amounts.ClosingDeficit])),
        formatAmount(payable),
      ]),
    ),
    totals: [
      {
        label: i18n.t('reports.commission.pdf.totalPayable'),
        value: formatMoney(totalPayable, baseCurrency),
      },
    ],
  };
}

/** `reports` are consecutive months. */
export function buildCommissionPdf(
  reports: readonly CommissionReport[],
  baseCurrency: CurrencyCode,
  today: IsoDate,
): PdfDocument {
  const monthNames = reports.map((report) => formatMonth(report.month));
  const openMonthNotes = reports
    .filter((report) => report.state === 'Open')
    .map(({ month }) => i18n.t('reports.commission.openMonth', { month }));
  return {
    title: i18n.t('reports.commission.title'),
    reference: [...new Set([monthNames[0], monthNames.at(-1)])].join(' – '),
    statusLabel: reports.every((report) => report.state === 'Locked')
      ? undefined
      : i18n.t('reports.commission.pdf.provisional'),
    sections: [
      {
        type: 'text',
        text: [i18n.t('reports.createdOn', { today }), ...openMonthNotes].join('\n'),
      },
      buildSummaryTable(reports, baseCurrency),
      ...reports.flatMap((report) =>
        report.traders.map((trader) => buildTraderTable(report, trader, baseCurrency)),
      ),
    ],
  };
}
