import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { EmailOutcome } from '@tonnebook/shared/commands/messaging';
import { AppError } from '@tonnebook/shared/errors';
import type { MemberContext } from '../../services/context';
import { leaseEmail, resendLeasedEmail } from '../../services/email/attempts';
import { consumeEmailQuota } from '../../services/email/sendingLimits';
import { runRecordTransaction } from '../../services/recordTransaction';

/** It needs no receipt: a replay finds the email Queued or Sent, unless it is still undelivered. */
export async function retryEmail(
  context: MemberContext,
  { emailId }: ParsedInput<'retryEmail'>,
): Promise<EmailOutcome> {
  const { log, isLeased } = await runRecordTransaction(context, async (transaction) => {
    const storedLog = await transaction.getAccessibleRecord(context.member, 'emailLogs', emailId);
    if (storedLog.status !== 'Failed') return { log: storedLog, isLeased: false };
    if (storedLog.retryExpiresAt === null)
      throw new AppError('email-not-retryable', `Email ${emailId} has no stored message`);
    await consumeEmailQuota(transaction, context);
    return { log: leaseEmail(transaction, storedLog), isLeased: true };
  });
  return isLeased ? resendLeasedEmail(context, log) : { id: log.id, status: log.status };
}
