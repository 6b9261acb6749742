import Big from 'big.js';
import { AppError } from '../errors';
import { subtractMoney, sumMoney } from '../money';
import type { QueryDefinition } from '../query';
import type { CreditNote, Receivable } from '../records/billing';
import type { Shipment } from '../records/shipment';
import type { CurrencyCode, Decimal } from '../values';
import { getMinAmount, isPositiveDecimal } from './amounts';

type CreditState = Pick<CreditNote, 'allocations' | 'unappliedAmount' | 'hasUnappliedAmount'>;
type CreditTarget = Pick<Receivable, 'id' | 'number'>;

function addAllocation<Note extends CreditState>(
  note: Note,
  target: CreditTarget,
  amount: Decimal,
): Note {
  const previous = note.allocations.find(({ receivableId }) => receivableId === target.id);
  const allocation = {
    receivableId: target.id,
    receivableNumber: target.number,
    amount: sumMoney([previous?.amount ?? '0', amount]),
  };
  const unappliedAmount = subtractMoney(note.unappliedAmount, amount);
  return {
    ...note,
    allocations: [...note.allocations.filter((other) => other !== previous), allocation],
    unappliedAmount,
    hasUnappliedAmount: isPositiveDecimal(unappliedAmount),
  };
}

/** Allocates up to `maxAmount` of the unapplied credit of `notes`, in their order, to `target`. */
export function allocateCredit<Note extends CreditState>(
  notes: readonly Note[],
  target: CreditTarget,
  maxAmount: Decimal,
): { changedNotes: Note[]; allocatedAmount: Decimal } {
  const changedNotes: Note[] = [];
  let remainingAmount = maxAmount;
  for (const note of notes) {
    const amount = getMinAmount(note.unappliedAmount, remainingAmount);
    if (!isPositiveDecimal(amount)) continue;
    changedNotes.push(addAllocation(note, target, amount));
    remainingAmount = subtractMoney(remainingAmount, amount);
  }
  return { changedNotes, allocatedAmount: subtractMoney(maxAmount, remainingAmount) };
}

/** The credit issued against `receivable` that now reduces the balances of other receivables. */
function sumCreditAppliedElsewhere(receivable: Receivable, notes: readonly CreditNote[]): Big {
  const amounts = notes
    .filter((note) => note.receivableId === receivable.id)
    .flatMap((note) => note.allocations)
    .filter((allocation) => allocation.receivableId !== receivable.id)
    .map((allocation) => allocation.amount);
  return new Big(sumMoney(amounts));
}

/**
 * True when credit that arose from the payments of `receivable` has been applied. The payments of
 * a proforma also fund the part of a claim that exceeds the amount of the claimed invoice.
 */
export function hasAppliedCreditFromPayments(
  receivable: Receivable,
  contractReceivables: readonly Receivable[],
  contractNotes: readonly CreditNote[],
): boolean {
  if (sumCreditAppliedElsewhere(receivable, contractNotes).gt(0)) return true;
  return (
    receivable.kind === 'Proforma' &&
    contractReceivables.some((invoice) =>
      sumCreditAppliedElsewhere(invoice, contractNotes).gt(invoice.paid),
    )
  );
}

export function getCreditableAmount(shipment: Shipment): Decimal {
  return subtractMoney(shipment.value, shipment.creditNoteTotal);
}

export function assertCreditableAmount(shipment: Shipment, amount: Decimal): void {
  const maxAmount = getCreditableAmount(shipment);
  if (new Big(amount).lte(maxAmount)) return;
  throw new AppError(
    'credit-exceeds-shipment',
    `amount ${amount} exceeds the uncredited value ${maxAmount} of shipment ${shipment.id}`,
    {
      maxAmount,
      currency: shipment.currency,
    },
  );
}

/** The credit notes that hold a customer's credit, in `currency` or else in every currency. */
export function buildUnappliedCreditQuery(
  customerId: string,
  currency?: CurrencyCode,
): QueryDefinition<'creditNotes'> {
  return {
    collection: 'creditNotes',
    filters: [
      ['customerId', '==', customerId],
      ['currency', '==', currency],
      ['hasUnappliedAmount', '==', true],
    ],
  };
}
