import { allocateCredit } from '@tonnebook/shared/deals/credit';
import { sumMoney } from '@tonnebook/shared/money';
import type { RecordFields } from '@tonnebook/shared/records/base';
import type { CreditNote, Receivable } from '@tonnebook/shared/records/billing';
import type { Decimal } from '@tonnebook/shared/values';
import { allocateDocumentNumber } from '../documentNumbers';
import type { RecordTransaction } from '../recordTransaction';
import { updateSettlement, type CalendarContext } from './receivables';

type NewCreditNote = Pick<CreditNote, 'kind' | 'amount' | 'date' | 'reason'> & { id?: string };

/** Issues a credit note that reduces the balance of `receivable` first; the excess stays unapplied. */
export async function issueCreditNote(
  transaction: RecordTransaction,
  context: CalendarContext,
  receivable: Receivable,
  { id, ...fields }: NewCreditNote,
): Promise<CreditNote> {
  const { contractId, shipmentId, traderId, customerId, currency } = receivable;
  const note: RecordFields<CreditNote> = {
    ...fields,
    contractId,
    shipmentId,
    traderId,
    customerId,
    currency,
    number: await allocateDocumentNumber(transaction, 'CN', fields.date),
    receivableId: receivable.id,
    receivableNumber: receivable.number,
    allocations: [],
    unappliedAmount: fields.amount,
    hasUnappliedAmount: true,
  };
  const { changedNotes, allocatedAmount } = allocateCredit([note], receivable, receivable.balance);
  updateSettlement(transaction, context, receivable, {
    credited: sumMoney([receivable.credited, allocatedAmount]),
  });
  return transaction.createRecord('creditNotes', changedNotes[0] ?? note, id);
}

/**
 * Allocates up to `maxAmount` from `notes`, oldest first, to `receivable` and returns the amount
 * allocated. The caller adds it to the receivable's `credited`.
 */
export function allocateCreditNotes(
  transaction: RecordTransaction,
  notes: readonly CreditNote[],
  receivable: Receivable,
  maxAmount: Decimal,
): Decimal {
  const sortedNotes = [...notes].sort((first, second) => first.number.localeCompare(second.number));
  const { changedNotes, allocatedAmount } = allocateCredit(sortedNotes, receivable, maxAmount);
  for (const { id, allocations, unappliedAmount, hasUnappliedAmount } of changedNotes) {
    transaction.updateRecord('creditNotes', id, {
      allocations,
      unappliedAmount,
      hasUnappliedAmount,
    });
  }
  return allocatedAmount;
}
