import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import {
  buildBuyerFields,
  buildTermFields,
  getAccessibleBuyer,
} from '../../services/quotations/quotationFields';
import { assertNotExpired, assertNotIssued } from '../../services/quotations/quotationStatus';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function updateQuotation(
  context: MemberContext,
  { quotationId, version, ...input }: ParsedInput<'updateQuotation'>,
): Promise<null> {
  const { member, today } = context;
  return runOperation(context, async (transaction) => {
    const quotation = await transaction.getAccessibleRecord(member, 'quotations', quotationId);
    assertNotIssued(quotation);
    assertNotExpired(quotation, today);
    assertCurrentVersion(quotation, version);
    const buyer = await getAccessibleBuyer(transaction, member, input.buyerId);
    transaction.updateRecord('quotations', quotationId, {
      ...buildBuyerFields(buyer, quotation.number),
      ...(await buildTermFields(transaction, context, input)),
    });
    return null;
  });
}
