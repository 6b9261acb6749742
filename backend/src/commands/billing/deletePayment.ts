import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { hasAppliedCreditFromPayments } from '@tonnebook/shared/deals/credit';
import { calculateSettledAmount } from '@tonnebook/shared/deals/receivables';
import { AppError } from '@tonnebook/shared/errors';
import { subtractMoney, sumMoney } from '@tonnebook/shared/money';
import type { MemberContext } from '../../services/context';
import { allocateCreditNotes } from '../../services/deals/creditNotes';
import { updateSettlement } from '../../services/deals/receivables';
import { runOperation } from '../../services/operations';

export function deletePayment(
  context: MemberContext,
  { paymentId }: ParsedInput<'deletePayment'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const payment = await transaction.getAccessibleRecord(context.member, 'payments', paymentId);
    const receivable = await transaction.getRecord('receivables', payment.receivableId);
    const contract = await transaction.getRecord('contracts', payment.contractId);
    const filters = [['contractId', '==', contract.id]] as const;
    const receivables = await transaction.listRecords({ collection: 'receivables', filters });
    const notes = await transaction.listRecords({ collection: 'creditNotes', filters });
    if (hasAppliedCreditFromPayments(receivable, receivables, notes)) {
      throw new AppError(
        'payment-credit-applied',
        `Credit arising from payment ${paymentId} has been applied`,
      );
    }

    // Credit reduces the balance first, so the restored balance absorbs this receivable's excess credit.
    const settledAmount = calculateSettledAmount(payment);
    const ownNotes = notes.filter((note) => note.receivableId === receivable.id);
    const absorbedCredit = allocateCreditNotes(transaction, ownNotes, receivable, settledAmount);
    updateSettlement(transaction, context, receivable, {
      paid: subtractMoney(receivable.paid, settledAmount),
      credited: sumMoney([receivable.credited, absorbedCredit]),
    });
    transaction.updateRecord('contracts', contract.id, {
      paid: subtractMoney(contract.paid, settledAmount),
    });
    transaction.deleteRecord('payments', payment);
    return null;
  });
}
