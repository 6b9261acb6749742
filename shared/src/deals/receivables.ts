import Big from 'big.js';
import { addDays, countDaysBetween, getDayStart } from '../dates';
import { AppError } from '../errors';
import { convertToCents, subtractMoney, sumMoney } from '../money';
import type { Payment, Receivable, ReceivableStatus } from '../records/billing';
import type { Decimal, Instant, IsoDate } from '../values';
import { isPositiveDecimal } from './amounts';

type Settlement = Pick<Receivable, 'paid' | 'credited'>;
type DebtState = Pick<Receivable, 'amount' | 'balance' | 'dueDate' | 'voidDate'>;

/** Overdue starts the day after `dueDate` and outranks Partial. */
export function getReceivableStatus(receivable: DebtState, today: IsoDate): ReceivableStatus {
  if (receivable.voidDate) return 'Void';
  if (!isPositiveDecimal(receivable.balance)) return 'Paid';
  if (today > receivable.dueDate) return 'Overdue';
  return new Big(receivable.balance).lt(receivable.amount) ? 'Partial' : 'Open';
}

/** 0 unless the receivable is Overdue. */
export function countDaysOverdue(receivable: DebtState, today: IsoDate): number {
  return getReceivableStatus(receivable, today) === 'Overdue'
    ? countDaysBetween(receivable.dueDate, today)
    : 0;
}

export function getOverdueStart(dueDate: IsoDate, timeZone: string): Instant {
  return getDayStart(addDays(dueDate, 1), timeZone);
}

/** Returns the fields that follow from a receivable's `amount`, `paid` and `credited`. */
export function deriveBalanceFields(
  { amount, paid, credited, dueDate }: Settlement & Pick<Receivable, 'amount' | 'dueDate'>,
  today: IsoDate,
): Pick<Receivable, 'balance' | 'balanceCents' | 'status'> {
  const balance = subtractMoney(amount, sumMoney([paid, credited]));
  return {
    balance,
    balanceCents: convertToCents(balance),
    status: getReceivableStatus({ amount, balance, dueDate, voidDate: null }, today),
  };
}

/** The part of a balance that a payment settles: the amount received plus the bank charge. */
export function calculateSettledAmount({
  amount,
  bankCharge,
}: Pick<Payment, 'amount' | 'bankCharge'>): Decimal {
  return sumMoney([amount, bankCharge || '0']);
}

export function assertWithinBalance(
  { number, balance, currency }: Receivable,
  settledAmount: Decimal,
): void {
  if (new Big(settledAmount).lte(balance)) return;
  throw new AppError(
    'payment-exceeds-balance',
    `Amount ${settledAmount} exceeds the balance ${balance} of ${number}`,
    {
      balance,
      currency,
    },
  );
}

export function hasSettlements({ paid, credited }: Settlement): boolean {
  return isPositiveDecimal(paid) || isPositiveDecimal(credited);
}

export function canVoidReceivable(receivable: Receivable): boolean {
  return receivable.kind === 'Manual' && !receivable.voidDate && !hasSettlements(receivable);
}
