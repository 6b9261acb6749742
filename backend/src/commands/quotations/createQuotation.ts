import type { CommandResult, ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { allocateDocumentNumber } from '../../services/documentNumbers';
import { runOperation } from '../../services/operations';
import {
  buildBuyerFields,
  buildTermFields,
  getAccessibleBuyer,
} from '../../services/quotations/quotationFields';

export function createQuotation(
  context: MemberContext,
  { quotationId, ...input }: ParsedInput<'createQuotation'>,
): Promise<CommandResult<'createQuotation'>> {
  return runOperation(context, async (transaction) => {
    const buyer = await getAccessibleBuyer(transaction, context.member, input.buyerId);
    if (await transaction.findRecord('quotations', quotationId)) {
      throw new AppError('already-exists', `quotationId ${quotationId} is in use`);
    }
    const termFields = await buildTermFields(transaction, context, input);
    const number = await allocateDocumentNumber(transaction, 'QT', context.today);
    transaction.createRecord(
      'quotations',
      {
        ...buildBuyerFields(buyer, number),
        ...termFields,
        number,
        status: 'Draft',
        sentAt: null,
        acceptedAt: null,
        expiryNoticeAt: null,
        contractId: null,
      },
      quotationId,
    );
    return { number };
  });
}
