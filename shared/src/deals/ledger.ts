import { addMonths, getMonth, getMonthStart } from '../dates';
import { subtractMoney, sumMoney } from '../money';
import type { CreditNote, Payment, Receivable } from '../records/billing';
import type { CurrencyCode, Decimal, IsoDate } from '../values';
import { getAbsoluteAmount, isPositiveDecimal, ZERO_AMOUNT } from './amounts';
import { getReceivableStatus } from './receivables';

export const LEDGER_PERIODS = ['quarter', 'year', 'all'] as const;
export type LedgerPeriod = (typeof LEDGER_PERIODS)[number];

const PERIOD_MONTH_COUNTS = { quarter: 3, year: 12 };

// Entries of one date are listed in this order, so that a debt precedes what settles it.
const ENTRY_KINDS = [
  'Proforma',
  'Invoice',
  'Manual',
  'Void',
  'Payment',
  'BankCharge',
  'Claim',
  'UnusedAdvance',
] as const;

interface Posting {
  kind: (typeof ENTRY_KINDS)[number];
  /** The id of the receivable, payment or credit note. */
  recordId: string;
  date: IsoDate;
  /** The number of the receivable or credit note. */
  number: string;
  reference: string;
  receivableId: string;
  traderId: string;
  currency: CurrencyCode;
  /** Positive when it increases the customer's debt. */
  amount: Decimal;
}

export interface LedgerEntry extends Posting {
  /** Negative when the customer is in credit. */
  runningBalance: Decimal;
}

export interface CustomerBalance {
  currency: CurrencyCode;
  /** The sum of the receivables' balances. */
  outstanding: Decimal;
  overdue: Decimal;
  /** Customer credit that has not been applied. */
  credit: Decimal;
}

export interface CurrencyLedger extends CustomerBalance {
  /** The day on which the ledger was built, which a cached copy keeps. */
  statementDate: IsoDate;
  /** The first day that `entries` covers. `null` is the whole history. */
  fromDate: IsoDate | null;
  /** The running balance before the first entry. */
  openingBalance: Decimal;
  /** Oldest first. */
  entries: LedgerEntry[];
}

export interface CustomerRecords {
  receivables: readonly Receivable[];
  payments: readonly Payment[];
  creditNotes: readonly CreditNote[];
}

/** A period consists of calendar months, of which the current one is the last. */
export function getLedgerStart(period: LedgerPeriod, today: IsoDate): IsoDate | null {
  if (period === 'all') return null;
  return getMonthStart(addMonths(getMonth(today), 1 - PERIOD_MONTH_COUNTS[period]));
}

function negateAmount(amount: Decimal): Decimal {
  return subtractMoney(ZERO_AMOUNT, amount);
}

function listReceivablePostings(receivable: Receivable): Posting[] {
  const { id, kind, number, traderId, currency, amount, issueDate, voidDate } = receivable;
  const reference = receivable.description || receivable.contractNumber;
  const posting = {
    recordId: id,
    receivableId: id,
    kind,
    number,
    traderId,
    currency,
    amount,
    reference,
    date: issueDate,
  };
  if (!voidDate) return [posting];
  return [posting, { ...posting, kind: 'Void', date: voidDate, amount: negateAmount(amount) }];
}

function listPaymentPostings(payment: Payment): Posting[] {
  const { id, receivableId, number, traderId, currency, date, reference, amount, bankCharge } =
    payment;
  const fields = { recordId: id, receivableId, number, traderId, currency, date, reference };
  const posting: Posting = { ...fields, kind: 'Payment', amount: negateAmount(amount) };
  if (!isPositiveDecimal(bankCharge)) return [posting];
  return [posting, { ...fields, kind: 'BankCharge', amount: negateAmount(bankCharge) }];
}

function buildCreditNotePosting(note: CreditNote): Posting {
  const { id, kind, receivableId, number, traderId, currency, date } = note;
  const reference = note.reason || note.receivableNumber;
  return {
    recordId: id,
    kind,
    receivableId,
    number,
    traderId,
    currency,
    date,
    reference,
    amount: negateAmount(note.amount),
  };
}

function comparePostings(first: Posting, second: Posting): number {
  return (
    first.date.localeCompare(second.date) ||
    ENTRY_KINDS.indexOf(first.kind) - ENTRY_KINDS.indexOf(second.kind) ||
    first.number.localeCompare(second.number)
  );
}

/** The current balance with `postings` undone. */
function calculateOpeningBalance(
  { outstanding, credit }: CustomerBalance,
  postings: readonly Posting[],
): Decimal {
  return subtractMoney(outstanding, sumMoney([credit, ...postings.map(({ amount }) => amount)]));
}

/** Returns one balance per currency that `receivables` or `creditNotes` use, by currency code. */
export function calculateCustomerBalances(
  { receivables, creditNotes }: Omit<CustomerRecords, 'payments'>,
  today: IsoDate,
): CustomerBalance[] {
  const currencies = new Set([...receivables, ...creditNotes].map((record) => record.currency));
  return [...currencies].sort().map((currency) => {
    const debts = receivables.filter((receivable) => receivable.currency === currency);
    const overdueDebts = debts.filter(
      (receivable) => getReceivableStatus(receivable, today) === 'Overdue',
    );
    const notes = creditNotes.filter((note) => note.currency === currency);
    return {
      currency,
      outstanding: sumMoney(debts.map((receivable) => receivable.balance)),
      overdue: sumMoney(overdueDebts.map((receivable) => receivable.balance)),
      credit: sumMoney(notes.map((note) => note.unappliedAmount)),
    };
  });
}

/**
 * Applying customer credit moves no money, so it has no entry. With `fromDate`, `records` needs
 * only the records dated since then, the unpaid receivables and the unapplied credit notes.
 */
export function buildCustomerLedgers(
  records: CustomerRecords,
  today: IsoDate,
  fromDate: IsoDate | null = null,
): CurrencyLedger[] {
  const allPostings = [
    ...records.receivables.flatMap(listReceivablePostings),
    ...records.payments.flatMap(listPaymentPostings),
    ...records.creditNotes.map(buildCreditNotePosting),
  ].sort(comparePostings);

  return calculateCustomerBalances(records, today).map((balance) => {
    const postings = allPostings.filter(
      ({ currency, date }) => currency === balance.currency && date >= (fromDate ?? ''),
    );
    const openingBalance = fromDate ? calculateOpeningBalance(balance, postings) : ZERO_AMOUNT;
    let runningBalance = openingBalance;
    const entries = postings.map((posting) => {
      runningBalance = sumMoney([runningBalance, posting.amount]);
      return { ...posting, runningBalance };
    });
    return { ...balance, statementDate: today, fromDate, openingBalance, entries };
  });
}

/** The unsigned difference between a customer's debt and credit, and which of them is larger. */
export function getNetBalance({ outstanding, credit }: CustomerBalance): {
  amount: Decimal;
  isInCredit: boolean;
} {
  const excessCredit = subtractMoney(credit, outstanding);
  return { amount: getAbsoluteAmount(excessCredit), isInCredit: isPositiveDecimal(excessCredit) };
}
