/** An attempt takes a lease in a transaction, sends outside it, and then records the result. */
import type { EmailOutcome } from '@tonnebook/shared/commands/messaging';
import { MINUTE_MS } from '@tonnebook/shared/dates';
import { SYSTEM_ACTOR_ID } from '@tonnebook/shared/records/base';
import type { EmailFailure, EmailLog } from '@tonnebook/shared/records/messaging';
import type { Instant } from '@tonnebook/shared/values';
import type { WriteContext } from '../context';
import { createNotification } from '../notifications/createNotification';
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

function notifyOfFailure(transaction: RecordTransaction, log: EmailLog): void {
  createNotification(transaction, {
    recipientId: log.senderId,
    title: 'Your email wasn’t sent',
    body: `${log.to} · ${log.subject}`,
    link: { collection: 'emailLogs', id: log.id },
  });
}

async function recordAttempt(
  { tenantId, actorId, now }: WriteContext,
  log: EmailLog,
  result: SmtpResult,
): Promise<EmailOutcome> {
  const { failure } = result;
  const status = failure ? 'Failed' : 'Sent';
  const canRetry = failure !== null && log.retryExpiresAt !== null;
  const nextAttemptAt = canRetry ? getRetryTime(failure, log.attemptCount, now) : null;
  // The app shows the result of the Retry button itself.
  const isManualRetry = log.attemptCount > 1 && actorId !== SYSTEM_ACTOR_ID;

  await runRecordTransaction({ tenantId, actorId: SYSTEM_ACTOR_ID, now }, async (transaction) => {
    if (!canRetry) await removeOutboxEmail(transaction, log.id);
    else if (nextAttemptAt === null && !isManualRetry) notifyOfFailure(transaction, log);
    transaction.updateRecord('emailLogs', log.id, {
      ...result,
      status,
      sentAt: failure ? null : now,
      nextAttemptAt,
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
