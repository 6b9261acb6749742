import { defineSecret, defineString } from 'firebase-functions/params';

/** A nodemailer connection URL, such as `smtps://user:password@smtp.example.com:465`. */
export const SMTP_URL = defineSecret('SMTP_URL');
/** The HMAC key of signed media URLs. The keys that encrypt unsent emails are derived from it. */
export const MEDIA_SIGNING_KEY = defineSecret('MEDIA_SIGNING_KEY');
export const SECRETS = [SMTP_URL, MEDIA_SIGNING_KEY];

export const MAIL_FROM_ADDRESS = defineString('MAIL_FROM_ADDRESS', {
  description: 'The address that every email is sent from',
});
export const PUBLIC_BASE_URL = defineString('PUBLIC_BASE_URL', {
  description: 'The public URL of the pages function, without a trailing slash',
});
