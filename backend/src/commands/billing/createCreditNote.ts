import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { assertCreditableAmount } from '@tonnebook/shared/deals/credit';
import { AppError } from '@tonnebook/shared/errors';
import { roundMoney, sumMoney } from '@tonnebook/shared/money';
import type { MemberContext } from '../../services/context';
import { assertNotBeforeContractDate } from '../../services/deals/contracts';
import { issueCreditNote } from '../../services/deals/creditNotes';
import { runOperation } from '../../services/operations';

export function createCreditNote(
  context: MemberContext,
  { creditNoteId, shipmentId, creditNote }: ParsedInput<'createCreditNote'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const shipment = await transaction.getAccessibleRecord(context.member, 'shipments', shipmentId);
    if (!shipment.receivableId)
      throw new AppError('shipment-not-invoiced', `Shipment ${shipmentId} has no invoice`);
    assertCreditableAmount(shipment, creditNote.amount);
    assertNotBeforeContractDate(creditNote.date, shipment.contractDate);

    const invoice = await transaction.getRecord('receivables', shipment.receivableId);
    const amount = roundMoney(creditNote.amount);
    await issueCreditNote(transaction, context, invoice, {
      ...creditNote,
      id: creditNoteId,
      kind: 'Claim',
      amount,
    });
    transaction.updateRecord('shipments', shipmentId, {
      creditNoteTotal: sumMoney([shipment.creditNoteTotal, amount]),
    });
    return null;
  });
}
