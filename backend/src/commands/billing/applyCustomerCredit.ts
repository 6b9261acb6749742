import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildUnappliedCreditQuery } from '@tonnebook/shared/deals/credit';
import { assertWithinBalance } from '@tonnebook/shared/deals/receivables';
import { AppError } from '@tonnebook/shared/errors';
import { roundMoney, sumMoney } from '@tonnebook/shared/money';
import type { MemberContext } from '../../services/context';
import { allocateCreditNotes } from '../../services/deals/creditNotes';
import { updateSettlement } from '../../services/deals/receivables';
import { runOperation } from '../../services/operations';

export function applyCustomerCredit(
  context: MemberContext,
  { receivableId, amount }: ParsedInput<'applyCustomerCredit'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const receivable = await transaction.getAccessibleRecord(
      context.member,
      'receivables',
      receivableId,
    );
    assertWithinBalance(receivable, amount);

    const { customerId, currency } = receivable;
    const notes = await transaction.listRecords(buildUnappliedCreditQuery(customerId, currency));
    const credit = allocateCreditNotes(transaction, notes, receivable, amount);
    if (credit !== roundMoney(amount)) {
      throw new AppError(
        'credit-insufficient',
        `amount ${amount} exceeds the customer credit ${credit}`,
        { credit, currency },
      );
    }
    updateSettlement(transaction, context, receivable, {
      credited: sumMoney([receivable.credited, credit]),
    });
    return null;
  });
}
