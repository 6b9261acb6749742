import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertNotExpired, markLeadQuoted } from '../../services/quotations/quotationStatus';

export function acceptQuotation(
  context: MemberContext,
  { quotationId }: ParsedInput<'acceptQuotation'>,
): Promise<null> {
  const { member, today, now } = context;
  return runOperation(context, async (transaction) => {
    const quotation = await transaction.getAccessibleRecord(member, 'quotations', quotationId);
    assertNotExpired(quotation, today);
    if (quotation.status === 'Accepted') return null;

    await markLeadQuoted(transaction, quotation);
    transaction.updateRecord('quotations', quotationId, {
      status: 'Accepted',
      acceptedAt: now,
      expiresAt: null,
      expiryNoticeAt: null,
    });
    return null;
  });
}
