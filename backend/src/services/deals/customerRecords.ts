import { buildUnappliedCreditQuery } from '@tonnebook/shared/deals/credit';
import type { CustomerRecords } from '@tonnebook/shared/deals/ledger';
import type { RecordBase } from '@tonnebook/shared/records/base';
import { UNPAID_RECEIVABLE_STATUSES } from '@tonnebook/shared/records/billing';
import type { IsoDate } from '@tonnebook/shared/values';
import type { RecordReader } from '../recordReader';

function deduplicateRecords<Stored extends RecordBase>(records: readonly Stored[]): Stored[] {
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

/** The unpaid receivables and unapplied credit notes, which make up the customer's balance. */
export async function loadBalanceRecords(
  records: RecordReader,
  customerId: string,
): Promise<Omit<CustomerRecords, 'payments'>> {
  const [receivables, creditNotes] = await Promise.all([
    records.listRecords({
      collection: 'receivables',
      filters: [
        ['customerId', '==', customerId],
        ['status', 'in', UNPAID_RECEIVABLE_STATUSES],
      ],
    }),
    records.listRecords(buildUnappliedCreditQuery(customerId)),
  ]);
  return { receivables, creditNotes };
}

/** The balance records, and every record with a ledger entry on or after any `fromDate`. */
export async function loadLedgerRecords(
  records: RecordReader,
  customerId: string,
  fromDate: IsoDate | undefined,
): Promise<CustomerRecords> {
  const buildFilters = <Field extends string>(dateField: Field) =>
    [
      ['customerId', '==', customerId],
      [dateField, '>=', fromDate],
    ] as const;
  const [balanceRecords, issued, voided, payments, creditNotes] = await Promise.all([
    loadBalanceRecords(records, customerId),
    records.listRecords({ collection: 'receivables', filters: buildFilters('issueDate') }),
    fromDate
      ? records.listRecords({ collection: 'receivables', filters: buildFilters('voidDate') })
      : [],
    records.listRecords({ collection: 'payments', filters: buildFilters('date') }),
    records.listRecords({ collection: 'creditNotes', filters: buildFilters('date') }),
  ]);
  return {
    receivables: deduplicateRecords([...balanceRecords.receivables, ...issued, ...voided]),
    payments,
    creditNotes: deduplicateRecords([...balanceRecords.creditNotes, ...creditNotes]),
  };
}
