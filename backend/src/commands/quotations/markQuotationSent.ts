import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import { getExpiryNoticeInstant } from '@tonnebook/shared/quotations';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertNotExpired, markLeadQuoted } from '../../services/quotations/quotationStatus';

export function markQuotationSent(
  context: MemberContext,
  { quotationId, expectedTotal }: ParsedInput<'markQuotationSent'>,
): Promise<null> {
  const { member, tenant, today, now } = context;
  return runOperation(context, async (transaction) => {
    const quotation = await transaction.getAccessibleRecord(member, 'quotations', quotationId);
    const { number, status, total, validUntil } = quotation;
    assertNotExpired(quotation, today);
    if (status !== 'Draft') return null;
    if (total !== expectedTotal) {
      throw new AppError('quotation-repriced', `total is ${total}, expected ${expectedTotal}`, {
        number,
      });
    }

    await markLeadQuoted(transaction, quotation);
    transaction.updateRecord('quotations', quotationId, {
      status: 'Sent',
      sentAt: now,
      expiryNoticeAt:
        validUntil > today ? getExpiryNoticeInstant(validUntil, tenant.timeZone) : null,
    });
    return null;
  });
}
