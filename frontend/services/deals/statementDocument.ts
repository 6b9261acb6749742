import { getAbsoluteAmount, isPositiveDecimal } from '@tonnebook/shared/deals/amounts';
import {
  getNetBalance,
  type CurrencyLedger,
  type LedgerEntry,
} from '@tonnebook/shared/deals/ledger';
import { formatAmount, formatDate, formatMoney } from '@tonnebook/shared/format';
import type { IsoDate } from '@tonnebook/shared/values';
import { i18n } from '../i18n';
import type { PdfCell, PdfDocument, PdfParty, PdfTable } from '../pdf/pdfDocument';

function buildEntryRow({
  kind,
  date,
  number,
  reference,
  amount,
  runningBalance,
}: LedgerEntry): PdfCell[] {
  const amountText = formatAmount(getAbsoluteAmount(amount));
  return [
    formatDate(date),
    { text: `${i18n.t(`billing.ledger.kind.${kind}`)} ${number}`, note: reference },
    ...(isPositiveDecimal(amount) ? [amountText, ''] : ['', amountText]),
    formatAmount(runningBalance),
  ];
}

function buildLedgerTable(ledger: CurrencyLedger): PdfTable {
  const { currency, entries, overdue, fromDate, openingBalance } = ledger;
  const { amount, isInCredit } = getNetBalance(ledger);
  const rows = entries.map(buildEntryRow);
  if (fromDate) {
    const label = i18n.t('billing.ledger.openingBalance');
    rows.unshift([formatDate(fromDate), label, '', '', formatAmount(openingBalance)]);
  }
  return {
    type: 'table',
    title: i18n.t('billing.pdf.account', { currency }),
    columns: [
      { label: i18n.t('common.date') },
      { label: i18n.t('billing.pdf.details') },
      { label: i18n.t('billing.pdf.debit'), isNumeric: true },
      { label: i18n.t('billing.pdf.creditColumn'), isNumeric: true },
      { label: i18n.t('billing.fields.balance'), isNumeric: true },
    ],
    rows,
    totals: [
      { label: i18n.t('billing.ledger.overdue'), value: formatMoney(overdue, currency) },
      {
        label: i18n.t(isInCredit ? 'billing.pdf.balanceInCredit' : 'billing.pdf.balanceDue'),
        value: formatMoney(amount, currency),
      },
    ],
  };
}

/** Each currency has its own table and balance. */
export function buildStatementDocument(
  ledgers: readonly CurrencyLedger[],
  buyer: PdfParty,
  today: IsoDate,
): PdfDocument {
  return {
    title: i18n.t('billing.pdf.statement'),
    reference: buyer.name,
    sections: [
      { type: 'parties', parties: [buyer] },
      {
        type: 'facts',
        facts: [{ label: i18n.t('billing.pdf.statementDate'), value: formatDate(today) }],
      },
      ...ledgers.map(buildLedgerTable),
      { type: 'bankDetails' },
    ],
  };
}
