import { SYSTEM_ACTOR_ID } from '@tonnebook/shared/records/base';
import type { EmailLog } from '@tonnebook/shared/records/messaging';
import type { Instant } from '@tonnebook/shared/values';
import { leaseEmail, resendLeasedEmail } from '../services/email/attempts';
import { removeOutboxEmail } from '../services/email/outbox';
import { runRecordTransaction } from '../services/recordTransaction';
import { buildDueQuery, processDocuments } from './dueDocuments';

/** Each email in progress holds an SMTP connection and several copies of its attachment. */
const PAGE_SIZE = 4;

async function retryDueEmail({ tenantId, id }: EmailLog, now: Instant): Promise<void> {
  const context = { tenantId, actorId: SYSTEM_ACTOR_ID, now };
  const leasedLog = await runRecordTransaction(context, async (transaction) => {
    const log = await transaction.getRecord('emailLogs', id);
    return log.nextAttemptAt !== null && log.nextAttemptAt <= now && leaseEmail(transaction, log);
  });
  if (leasedLog) await resendLeasedEmail(context, leasedLog);
}

function discardExpiredEmail({ tenantId, id }: EmailLog, now: Instant): Promise<void> {
  return runRecordTransaction({ tenantId, actorId: SYSTEM_ACTOR_ID, now }, async (transaction) => {
    await removeOutboxEmail(transaction, id);
    transaction.updateRecord('emailLogs', id, { retryExpiresAt: null });
  });
}

/** Deletes expired messages, then retries temporary failures and attempts whose lease expired. */
export async function retryEmails(now: Instant): Promise<void> {
  await processDocuments<EmailLog>(
    buildDueQuery('emailLogs', 'retryExpiresAt', now),
    PAGE_SIZE,
    (log) => discardExpiredEmail(log, now),
  );
  await processDocuments<EmailLog>(
    buildDueQuery('emailLogs', 'nextAttemptAt', now),
    PAGE_SIZE,
    (log) => retryDueEmail(log, now),
  );
}
