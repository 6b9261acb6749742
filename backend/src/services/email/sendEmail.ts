import { createHash } from 'node:crypto';
import type { EmailOutcome } from '@tonnebook/shared/commands/messaging';
import { DAY_MS } from '@tonnebook/shared/dates';
import type { RecordFields } from '@tonnebook/shared/records/base';
import type { EmailLog } from '@tonnebook/shared/records/messaging';
import { RecordReader } from '../recordReader';
import { runRecordTransaction, type RecordTransaction } from '../recordTransaction';
import { buildLease, sendLeasedEmail } from './attempts';
import type { EmailContext, EmailMessage } from './message';
import { storeOutboxEmail } from './outbox';
import { consumeEmailQuota } from './sendingLimits';
import { renderEmail } from './template';

const OUTBOX_LIFETIME_MS = 7 * DAY_MS;

/** Clients choose `operationId`, so the id also depends on the sender. */
function buildEmailId({ member, operationId }: EmailContext): string {
  return createHash('sha256').update(`${member.id}:${operationId}`).digest('hex').slice(0, 32);
}

export function buildLogFields(
  { member, now }: EmailContext,
  message: EmailMessage,
): RecordFields<EmailLog> {
  return {
    senderId: member.id,
    to: message.to,
    subject: message.subject,
    body: message.containsSecret ? null : message.paragraphs.join('\n\n'),
    attachmentNames: message.attachments?.map((file) => file.fileName) ?? [],
    relatedCollection: message.related?.collection ?? null,
    relatedId: message.related?.id ?? null,
    sentAt: null,
    providerId: null,
    failure: null,
    retryExpiresAt: message.code && !message.button ? null : now + OUTBOX_LIFETIME_MS,
    ...buildLease(1, now),
  };
}

/**
 * Logs `message` in `transaction`, once per `operationId`, and sends it after the commit. If the
 * function stops before sending, the retry job sends it. It throws if the sender is unverified or
 * over quota, except for the app's own emails to that sender.
 */
export async function queueEmail(
  transaction: RecordTransaction,
  context: EmailContext,
  message: EmailMessage,
): Promise<void> {
  const id = buildEmailId(context);
  if (await transaction.findRecord('emailLogs', id)) return;
  if (message.isComposed || message.to !== context.member.email)
    await consumeEmailQuota(transaction, context);

  const email = renderEmail(context, message);
  const log = transaction.createRecord('emailLogs', buildLogFields(context, message), id);
  if (log.retryExpiresAt !== null) storeOutboxEmail(transaction, id, email);
  transaction.deferSideEffect(() => sendLeasedEmail(context, log, email));
}

/** Returns the status of the email that `queueEmail` has logged for `context`. */
export async function getEmailOutcome(context: EmailContext): Promise<EmailOutcome> {
  const records = new RecordReader(context.tenantId);
  const { id, status } = await records.getRecord('emailLogs', buildEmailId(context));
  return { id, status };
}

/** Runs `queueEmail` in its own transaction. An SMTP error gives status Failed. */
export async function sendEmail(
  context: EmailContext,
  message: EmailMessage,
): Promise<EmailOutcome> {
  await runRecordTransaction(context, (transaction) => queueEmail(transaction, context, message));
  return getEmailOutcome(context);
}
