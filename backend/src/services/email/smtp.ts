import type { EmailFailure } from '@tonnebook/shared/records/messaging';
import * as logger from 'firebase-functions/logger';
import { MAIL_FROM_ADDRESS, SMTP_URL } from '../settings';
import type { RenderedEmail } from './message';

const SMTP_TIMEOUT_MS = 15_000;

export type SmtpResult =
  { providerId: string; failure: null } | { providerId: null; failure: EmailFailure };

/** The fields that nodemailer adds to an error. */
interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

function classifyError({ command, responseCode }: SmtpError): EmailFailure {
  if (!responseCode) return 'unreachable';
  if (responseCode < 500) return 'deferred';
  return command === 'RCPT TO' ? 'addressRejected' : 'messageRejected';
}

export async function transmitEmail(
  emailId: string,
  { fromName, attachments, ...email }: RenderedEmail,
): Promise<SmtpResult> {
  const { createTransport } = await import('nodemailer');
  const fromAddress = MAIL_FROM_ADDRESS.value();
  try {
    const { messageId } = await createTransport({
      url: SMTP_URL.value(),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    }).sendMail({
      ...email,
      // Every attempt has the same Message-ID, so a mailbox can discard a repeated delivery.
      messageId: `<${emailId}.${fromAddress}>`,
      from: { name: fromName, address: fromAddress },
      attachments: attachments.map((file) => ({
        filename: file.fileName,
        contentType: file.mimeType,
        content: Buffer.from(file.base64, 'base64'),
      })),
    });
    return { providerId: messageId, failure: null };
  } catch (error) {
    // A server's reply text can quote the message, so only its codes are logged.
    const { code, command, responseCode } = error as SmtpError;
    logger.warn(`Email ${emailId} failed`, { code, responseCode });
    return { providerId: null, failure: classifyError({ command, responseCode }) };
  }
}
