import { createHash } from 'node:crypto';
import type { EmailOutcome } from '@tonnebook/shared/commands/messaging';
import { DAY_MS } from '@tonnebook/shared/dates';
import type { RecordFields } from '@tonnebook/shared/records/base';
import type { EmailLog } from '@tonnebook/shared/records/messaging';
import { runRecordTransaction } from '../recordTransaction';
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

function buildLogFields(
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
 * Logs and sends `message`, once per `operationId`. Call it outside a transaction. An SMTP error
 * gives status Failed. It throws if the sender is unverified or over quota, except for the app's
 * own emails to that sender.
 */
export async function sendEmail(
  context: EmailContext,
  message: EmailMessage,
): Promise<EmailOutcome> {
  const id = buildEmailId(context);
  const email = renderEmail(context, message);
  const { log, isReplay } = await runRecordTransaction(context, async (transaction) => {
    const existingLog = await transaction.findRecord('emailLogs', id);
    if (existingLog) return { log: existingLog, isReplay: true };

    if (message.isComposed || message.to !== context.member.email)
      await consumeEmailQuota(transaction, context);
    const newLog = transaction.createRecord('emailLogs', buildLogFields(context, message), id);
    if (newLog.retryExpiresAt !== null) storeOutboxEmail(transaction, id, email);
    return { log: newLog, isReplay: false };
  });
  return isReplay ? { id, status: log.status } : sendLeasedEmail(context, log, email);
}
