/** An attempt takes a lease in a transaction, sends outside it, and then records the result. */
import type { EmailOutcome } from '@tonnebook/shared/commands/messaging';
import { MINUTE_MS } from '@tonnebook/shared/dates';
import type { EmailFailure, EmailLog } from '@tonnebook/shared/records/messaging';
import type { Instant } from '@tonnebook/shared/values';
import type { WriteContext } from '../context';
import { runRecordTransaction, type RecordTransaction } from '../recordTransaction';
import type { RenderedEmail } from './message';
import { readOutboxEmail, removeOutboxEmail } from './outbox';
import { transmitEmail, type SmtpResult } from './smtp';

/** Longer than any function's timeout, so an expired lease has no attempt in progress. */
const LEASE_DURATION_MS = 10 * MINUTE_MS;
/** The delay after each failed attempt. The attempt after the last is the final automatic one. */
const RETRY_DELAY_MINUTES = [1, 5, 15, 60, 240];
const TEMPORARY_FAILURES: readonly EmailFailure[] = ['unreachable', 'deferred'];

type Lease = Pick<EmailLog, 'status' | 'attemptCount' | 'nextAttemptAt'>;

export function buildLease(attemptCount: number, now: Instant): Lease {
  return { status: 'Queued', attemptCount, nextAttemptAt: now + LEASE_DURATION_MS };
}

/** Starts another attempt. Pass the result to `resendLeasedEmail` after the commit. */
export function leaseEmail(transaction: RecordTransaction, log: EmailLog): EmailLog {
  const lease = buildLease(log.attemptCount + 1, transaction.context.now);
  transaction.updateRecord('emailLogs', log.id, lease);
  return { ...log, ...lease };
}

function getRetryTime(failure: EmailFailure, attemptCount: number, now: Instant): Instant | null {
  const delayMinutes = RETRY_DELAY_MINUTES[attemptCount - 1];
  return delayMinutes && TEMPORARY_FAILURES.includes(failure)
    ? now + delayMinutes * MINUTE_MS
    : null;
}

async function recordAttempt(
  context: WriteContext,
  log: EmailLog,
  result: SmtpResult,
): Promise<EmailOutcome> {
  const { failure } = result;
  const status = failure ? 'Failed' : 'Sent';
  const canRetry = failure !== null && log.retryExpiresAt !== null;
  await runRecordTransaction(context, async (transaction) => {
    if (!canRetry) await removeOutboxEmail(transaction, log.id);
    transaction.updateRecord('emailLogs', log.id, {
      ...result,
      status,
      sentAt: failure ? null : context.now,
      nextAttemptAt: canRetry ? getRetryTime(failure, log.attemptCount, context.now) : null,
      retryExpiresAt: canRetry ? log.retryExpiresAt : null,
    });
  });
  return { id: log.id, status };
}

export async function sendLeasedEmail(
  context: WriteContext,
  log: EmailLog,
  email: RenderedEmail,
): Promise<EmailOutcome> {
  return recordAttempt(context, log, await transmitEmail(log.id, email));
}

/** Sends the stored copy. Without one, the email becomes Failed and cannot be retried. */
export async function resendLeasedEmail(
  context: WriteContext,
  log: EmailLog,
): Promise<EmailOutcome> {
  const email = await readOutboxEmail(context.tenantId, log.id);
  if (email) return sendLeasedEmail(context, log, email);
  return recordAttempt(
    context,
    { ...log, retryExpiresAt: null },
    { providerId: null, failure: log.failure ?? 'unreachable' },
  );
}
