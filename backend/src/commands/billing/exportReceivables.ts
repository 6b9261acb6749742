import {
  AGEING_BUCKETS,
  buildUnpaidReceivablesQuery,
  type AgeingBucket,
  type CurrencyAgeing,
} from '@tonnebook/shared/deals/ageing';
import { countDaysOverdue, getReceivableStatus } from '@tonnebook/shared/deals/receivables';
import type { EncodedFile } from '@tonnebook/shared/files';
import { restrictQueryToViewer } from '@tonnebook/shared/permissions';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { IsoDate } from '@tonnebook/shared/values';
import type { MemberContext } from '../../services/context';
import { calculateAgeing } from '../../services/deals/ageing';
import { buildSheet, type SheetColumn } from '../../services/spreadsheets/sheet';
import { writeXlsxFile } from '../../services/spreadsheets/writeXlsxFile';

const BUCKET_HEADERS: Record<AgeingBucket, string> = {
  notDue: 'Not due',
  upTo30: '1–30 days',
  upTo60: '31–60 days',
  over60: 'Over 60 days',
};

const AGEING_COLUMNS: SheetColumn<CurrencyAgeing>[] = [
  { header: 'Currency', type: 'text', getValue: (ageing) => ageing.currency },
  { header: 'Invoices', type: 'integer', getValue: (ageing) => ageing.invoiceCount },
  ...AGEING_BUCKETS.map((bucket, index): SheetColumn<CurrencyAgeing> => ({
    header: BUCKET_HEADERS[bucket],
    type: 'money',
    getValue: (ageing) => ageing.buckets[index]?.amount,
  })),
  { header: 'Outstanding', type: 'money', getValue: (ageing) => ageing.total },
];

function buildInvoiceColumns(
  memberNames: Map<string, string>,
  today: IsoDate,
): SheetColumn<Receivable>[] {
  return [
    { header: 'Invoice', type: 'text', getValue: (row) => row.number },
    { header: 'Customer', type: 'text', getValue: (row) => row.customerName },
    { header: 'Contract', type: 'text', getValue: (row) => row.contractNumber },
    { header: 'Trader', type: 'text', getValue: (row) => memberNames.get(row.traderId) },
    { header: 'Issued', type: 'date', getValue: (row) => row.issueDate },
    { header: 'Due', type: 'date', getValue: (row) => row.dueDate },
    { header: 'Status', type: 'text', getValue: (row) => getReceivableStatus(row, today) },
    { header: 'Days late', type: 'integer', getValue: (row) => countDaysOverdue(row, today) },
    { header: 'Currency', type: 'text', getValue: (row) => row.currency },
    { header: 'Amount', type: 'money', getValue: (row) => row.amount, hasTotal: true },
    { header: 'Paid', type: 'money', getValue: (row) => row.paid, hasTotal: true },
    { header: 'Credited', type: 'money', getValue: (row) => row.credited, hasTotal: true },
    { header: 'Balance', type: 'money', getValue: (row) => row.balance, hasTotal: true },
  ];
}

/** Each currency has its own sheet, so that no total adds two currencies. */
export async function exportReceivables(context: MemberContext): Promise<EncodedFile> {
  const { records, member, today } = context;
  const [ageings, receivables, members] = await Promise.all([
    calculateAgeing(context),
    records.listRecords(restrictQueryToViewer(buildUnpaidReceivablesQuery(), member)),
    records.listRecords({ collection: 'members' }),
  ]);
  const columns = buildInvoiceColumns(new Map(members.map(({ id, name }) => [id, name])), today);
  const invoiceSheets = ageings.map(({ currency }) =>
    buildSheet(
      `Open invoices ${currency}`,
      columns,
      receivables.filter((receivable) => receivable.currency === currency),
    ),
  );
  return writeXlsxFile(`Receivables ${today}`, [
    buildSheet('Ageing', AGEING_COLUMNS, ageings),
    ...invoiceSheets,
  ]);
}
