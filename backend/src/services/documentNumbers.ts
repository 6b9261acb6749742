import type { IsoDate } from '@tonnebook/shared/values';
import type { RecordTransaction } from './recordTransaction';
import { getPrivateCollection } from './references';

/** Quotation, sales contract, proforma invoice, invoice and credit note. */
type DocumentPrefix = 'QT' | 'SC' | 'PI' | 'INV' | 'CN';

/**
 * Returns the next number for `prefix` in the year of `date`, such as `SC-2027-0031`.
 * Call it at most once per prefix in a transaction, because reads do not see deferred writes.
 */
export async function allocateDocumentNumber(
  transaction: RecordTransaction,
  prefix: DocumentPrefix,
  date: IsoDate,
): Promise<string> {
  const series = `${prefix}-${date.slice(0, 4)}`;
  const reference = getPrivateCollection(transaction.tenantId, 'counters').doc(series);
  const counter = await transaction.firestoreTransaction.get(reference);
  const lastNumber: number = (counter.get('lastNumber') ?? 0) + 1;
  transaction.deferWrite((firestoreTransaction) =>
    firestoreTransaction.set(reference, { lastNumber }),
  );
  return `${series}-${String(lastNumber).padStart(4, '0')}`;
}
