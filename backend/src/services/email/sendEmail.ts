import type { EmailLog } from '@tonnebook/shared/records/messaging';
import { runRecordTransaction } from '../recordTransaction';
import { MAIL_FROM_ADDRESS, SMTP_URL } from '../settings';
import type { EmailContext, EmailMessage } from './message';
import { renderEmailHtml, renderEmailText } from './template';

const SMTP_TIMEOUT_MS = 15_000;

async function transmitMessage(
  { tenant, member }: EmailContext,
  message: EmailMessage,
): Promise<string> {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: SMTP_URL.value(),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const { messageId } = await transport.sendMail({
    from: { name: tenant.name, address: MAIL_FROM_ADDRESS.value() },
    replyTo: { name: member.name, address: member.email },
    to: message.to,
    subject: message.subject,
    text: renderEmailText(message),
    html: renderEmailHtml(tenant, message),
    attachments: message.attachments?.map((file) => ({
      filename: file.fileName,
      contentType: file.mimeType,
      content: file.base64,
      encoding: 'base64',
    })),
  });
  return messageId;
}

/** Logs and sends `message`. Call it outside a transaction. An SMTP error gives status Failed. */
export async function sendEmail(
  context: EmailContext,
  message: EmailMessage,
): Promise<Pick<EmailLog, 'id' | 'status'>> {
  const id = context.operationId;
  const existingLog = await runRecordTransaction(context, async (transaction) => {
    const log = await transaction.findRecord('emailLogs', id);
    if (log) return log;
    transaction.createRecord(
      'emailLogs',
      {
        senderId: context.member.id,
        to: message.to,
        subject: message.subject,
        relatedCollection: message.related?.collection ?? null,
        relatedId: message.related?.id ?? null,
        status: 'Queued',
        sentAt: null,
        providerId: null,
      },
      id,
    );
    return undefined;
  });
  if (existingLog) return { id, status: existingLog.status };

  const providerId = await transmitMessage(context, message).catch(() => null);
  const status = providerId ? 'Sent' : 'Failed';
  await runRecordTransaction(context, async (transaction) =>
    transaction.updateRecord('emailLogs', id, {
      status,
      providerId,
      sentAt: providerId ? context.now : null,
    }),
  );
  return { id, status };
}
