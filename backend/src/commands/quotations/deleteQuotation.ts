import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertNotIssued } from '../../services/quotations/quotationStatus';

export function deleteQuotation(
  context: MemberContext,
  { quotationId }: ParsedInput<'deleteQuotation'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const quotation = await transaction.getAccessibleRecord(
      context.member,
      'quotations',
      quotationId,
    );
    assertNotIssued(quotation);
    transaction.deleteRecord('quotations', quotation);
    return null;
  });
}
