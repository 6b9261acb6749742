import { isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import { convertToQuoteLines } from '@tonnebook/shared/deals/shipmentCargo';
import { formatAmount, formatDate, formatMoney, formatPercent } from '@tonnebook/shared/format';
import { sumMoney } from '@tonnebook/shared/money';
import type { CreditNote, Receivable } from '@tonnebook/shared/records/billing';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { Shipment } from '@tonnebook/shared/records/shipment';
import { i18n } from '../i18n';
import { buildLineTable } from '../pdf/lineTable';
import type { PdfCell, PdfDocument, PdfFact, PdfTable } from '../pdf/pdfDocument';
import type { DealDocumentContext } from './contractDocument';
import { listDeliveryFacts } from './contractText';
import { listVoyageFacts } from './shipmentText';

/** The value of the goods and the advance deducted from it; nothing when there is no deduction. */
export function listDeductionFacts({ amount, advanceDeduction, currency }: Receivable): PdfFact[] {
  if (!isPositiveDecimal(advanceDeduction)) return [];
  return [
    {
      label: i18n.t('billing.fields.goodsValue'),
      value: formatMoney(sumMoney([amount, advanceDeduction]), currency),
    },
    {
      label: i18n.t('billing.fields.advanceDeduction'),
      value: formatMoney(advanceDeduction, currency),
    },
  ];
}

function buildSingleAmountTable(
  description: PdfCell,
  { amount, currency }: Receivable | CreditNote,
): PdfTable {
  return {
    type: 'table',
    columns: [
      { label: i18n.t('billing.fields.description') },
      { label: i18n.t('trade.table.amount', { currency }), isNumeric: true },
    ],
    rows: [[description, formatAmount(amount)]],
  };
}

function buildInvoiceTable(receivable: Receivable, contract: Contract): PdfTable {
  const { kind, currency, lines, description } = receivable;
  const value = formatMoney(receivable.amount, currency);
  const amountDue = { label: i18n.t('billing.pdf.amountDue'), value };
  if (kind === 'Manual')
    return { ...buildSingleAmountTable(description, receivable), totals: [amountDue] };
  if (kind === 'Invoice') {
    return {
      ...buildLineTable(convertToQuoteLines(lines), currency),
      totals: [...listDeductionFacts(receivable), amountDue],
    };
  }
  return {
    ...buildLineTable(contract.lines, currency),
    totals: [
      { label: i18n.t('billing.pdf.contractValue'), value: formatMoney(contract.total, currency) },
      {
        label: i18n.t('billing.pdf.advanceDue', {
          percent: formatPercent(receivable.advancePercent),
        }),
        value,
      },
    ],
  };
}

export function buildInvoiceDocument(
  receivable: Receivable,
  shipment: Shipment | null,
  { contract, seller, buyer }: DealDocumentContext,
): PdfDocument {
  const { kind, number, issueDate, dueDate, voidDate } = receivable;
  const containerNumbers = shipment?.containerRows.map((row) => row.number) ?? [];
  return {
    title: i18n.t(kind === 'Proforma' ? 'billing.proforma' : 'billing.invoice'),
    reference: number,
    statusLabel: voidDate ? i18n.t('common.status.Void') : undefined,
    sections: [
      { type: 'parties', parties: [seller, buyer] },
      {
        type: 'facts',
        facts: [
          { label: i18n.t('billing.fields.issueDate'), value: formatDate(issueDate) },
          { label: i18n.t('billing.fields.dueDate'), value: formatDate(dueDate) },
          { label: i18n.t('contracts.contract'), value: contract.number },
          ...listDeliveryFacts(contract.terms),
          ...(shipment ? listVoyageFacts(shipment) : []),
        ],
      },
      buildInvoiceTable(receivable, contract),
      {
        type: 'text',
        title: i18n.t('shipments.fields.containers'),
        text: containerNumbers.join(', '),
      },
      !voidDate && { type: 'bankDetails' },
      !voidDate && { type: 'text', text: i18n.t('billing.pdf.paymentReference', { number }) },
    ],
  };
}

export function getCreditReason({ reason }: CreditNote): string {
  return reason || i18n.t('billing.credit.unusedAdvance');
}

export function buildCreditNoteDocument(
  note: CreditNote,
  { contract, seller, buyer }: DealDocumentContext,
): PdfDocument {
  return {
    title: i18n.t('billing.credit.note'),
    reference: note.number,
    sections: [
      { type: 'parties', parties: [seller, buyer] },
      {
        type: 'facts',
        facts: [
          { label: i18n.t('common.date'), value: formatDate(note.date) },
          { label: i18n.t('billing.credit.against'), value: note.receivableNumber },
          { label: i18n.t('contracts.contract'), value: contract.number },
        ],
      },
      {
        ...buildSingleAmountTable(getCreditReason(note), note),
        totals: [
          { label: i18n.t('billing.credit.total'), value: formatMoney(note.amount, note.currency) },
        ],
      },
    ],
  };
}
