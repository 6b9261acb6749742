import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { MAX_ATTACHMENT_BYTES, type EmailOutcome } from '@tonnebook/shared/commands/messaging';
import { AppError } from '@tonnebook/shared/errors';
import type { EncodedFile } from '@tonnebook/shared/files';
import { detectMediaType, getBase64Length, MEGABYTE } from '@tonnebook/shared/media';
import type { MemberContext } from '../../services/context';
import { sendEmail } from '../../services/email/sendEmail';

function validateAttachment({ fileName, base64 }: Omit<EncodedFile, 'mimeType'>): EncodedFile {
  if (base64.length > getBase64Length(MAX_ATTACHMENT_BYTES)) {
    throw new AppError(
      'attachment-too-large',
      `${fileName} exceeds ${MAX_ATTACHMENT_BYTES} bytes`,
      {
        megabytes: MAX_ATTACHMENT_BYTES / MEGABYTE,
      },
    );
  }
  const mimeType = detectMediaType(Buffer.from(base64, 'base64'));
  if (mimeType !== 'application/pdf' || !/\.pdf$/i.test(fileName))
    throw new AppError('attachment-unsupported', `${fileName} must be a PDF by name and content`);
  return { fileName, mimeType, base64 };
}

export async function sendComposedEmail(
  context: MemberContext,
  { to, subject, body, related, attachment }: ParsedInput<'sendComposedEmail'>,
): Promise<EmailOutcome> {
  const attachments = attachment && [validateAttachment(attachment)];
  await context.records.getAccessibleRecord(context.member, related.collection, related.id);
  return sendEmail(context, {
    to,
    subject,
    paragraphs: body.split(/(?:\r?\n){2,}/),
    related,
    attachments,
    isComposed: true,
  });
}
