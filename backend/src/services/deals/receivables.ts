import { isPositiveDecimal, ZERO_AMOUNT } from '@tonnebook/shared/deals/amounts';
import { deriveBalanceFields, getOverdueStart } from '@tonnebook/shared/deals/receivables';
import { buildDocumentSearchTokens } from '@tonnebook/shared/documentSearch';
import type { Receivable } from '@tonnebook/shared/records/billing';
import type { Contract } from '@tonnebook/shared/records/contract';
import type { Instant } from '@tonnebook/shared/values';
import type { MemberContext } from '../context';
import { allocateDocumentNumber } from '../documentNumbers';
import type { RecordTransaction } from '../recordTransaction';

/** The company's date and time zone. */
export type CalendarContext = Pick<MemberContext, 'today' | 'tenant'>;

type NewReceivable = Pick<Receivable, 'kind' | 'amount' | 'issueDate' | 'dueDate'> &
  Partial<
    Pick<
      Receivable,
      'id' | 'description' | 'shipmentId' | 'shipmentNumber' | 'lines' | 'advanceDeduction'
    >
  >;

function getOverdueCheckTime(
  { balance, dueDate }: Pick<Receivable, 'balance' | 'dueDate'>,
  { tenant }: CalendarContext,
): Instant | null {
  return isPositiveDecimal(balance) ? getOverdueStart(dueDate, tenant.timeZone) : null;
}

/** Creates a numbered receivable on `contract`. The caller freezes the contract. */
export async function issueReceivable(
  transaction: RecordTransaction,
  context: CalendarContext,
  contract: Contract,
  { id, ...fields }: NewReceivable,
): Promise<Receivable> {
  const { traderId, customerId, customerName, currency, fxToBase } = contract;
  const number = await allocateDocumentNumber(
    transaction,
    fields.kind === 'Proforma' ? 'PI' : 'INV',
    fields.issueDate,
  );
  const settlement = { paid: ZERO_AMOUNT, credited: ZERO_AMOUNT };
  const balanceFields = deriveBalanceFields({ ...fields, ...settlement }, context.today);
  return transaction.createRecord(
    'receivables',
    {
      description: '',
      shipmentId: null,
      shipmentNumber: null,
      lines: [],
      advanceDeduction: ZERO_AMOUNT,
      ...fields,
      ...settlement,
      ...balanceFields,
      number,
      traderId,
      customerId,
      customerName,
      currency,
      fxToBase,
      contractId: contract.id,
      contractNumber: contract.number,
      advancePercent: contract.terms.advancePercent,
      voidDate: null,
      overdueCheckAt: getOverdueCheckTime({ ...fields, ...balanceFields }, context),
      searchTokens: buildDocumentSearchTokens([number], [customerName]),
    },
    id,
  );
}

/** Stores new `paid` or `credited` totals with the balance and status that follow from them. */
export function updateSettlement(
  transaction: RecordTransaction,
  context: CalendarContext,
  receivable: Receivable,
  settlement: Partial<Pick<Receivable, 'paid' | 'credited'>>,
): void {
  const balanceFields = deriveBalanceFields({ ...receivable, ...settlement }, context.today);
  // A receivable that stays unpaid keeps its check time, so it is reported as overdue only once.
  const staysUnpaid =
    isPositiveDecimal(receivable.balance) && isPositiveDecimal(balanceFields.balance);
  transaction.updateRecord('receivables', receivable.id, {
    ...settlement,
    ...balanceFields,
    overdueCheckAt: staysUnpaid
      ? receivable.overdueCheckAt
      : getOverdueCheckTime({ ...receivable, ...balanceFields }, context),
  });
}

/** The caller has checked that `receivable` has no payments or credit. */
export function markReceivableVoid(
  transaction: RecordTransaction,
  { today }: CalendarContext,
  { id, issueDate }: Receivable,
): void {
  transaction.updateRecord('receivables', id, {
    status: 'Void',
    voidDate: issueDate > today ? issueDate : today,
    balance: ZERO_AMOUNT,
    balanceCents: 0,
    overdueCheckAt: null,
  });
}
