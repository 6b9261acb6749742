import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { assertWithinBalance, calculateSettledAmount } from '@tonnebook/shared/deals/receivables';
import { formatMoney } from '@tonnebook/shared/format';
import { roundMoney, sumMoney } from '@tonnebook/shared/money';
import type { MemberContext } from '../../services/context';
import { updateSettlement } from '../../services/deals/receivables';
import { notifyOwnerAndManagers } from '../../services/notifications/notifyOwnerAndManagers';
import { runOperation } from '../../services/operations';

export function createPayment(
  context: MemberContext,
  { paymentId, receivableId, payment }: ParsedInput<'createPayment'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const receivable = await transaction.getAccessibleRecord(
      context.member,
      'receivables',
      receivableId,
    );
    const settledAmount = calculateSettledAmount(payment);
    assertWithinBalance(receivable, settledAmount);

    const { number, contractId, traderId, customerId, customerName, currency } = receivable;
    const contract = await transaction.getRecord('contracts', contractId);
    transaction.createRecord(
      'payments',
      {
        ...payment,
        amount: roundMoney(payment.amount),
        bankCharge: roundMoney(payment.bankCharge || '0'),
        receivableId,
        number,
        contractId,
        traderId,
        customerId,
        currency,
      },
      paymentId,
    );
    updateSettlement(transaction, context, receivable, {
      paid: sumMoney([receivable.paid, settledAmount]),
    });
    transaction.updateRecord('contracts', contractId, {
      paid: sumMoney([contract.paid, settledAmount]),
    });
    await notifyOwnerAndManagers(transaction, traderId, {
      title: 'Payment received',
      body: `${customerName} paid ${formatMoney(payment.amount, currency)} on ${number}.`,
      link: { collection: 'receivables', id: receivableId },
    });
    return null;
  });
}
