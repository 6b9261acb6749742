import { randomUUID } from 'node:crypto';
import type { SessionProfile } from '@tonnebook/shared/commands/session';
import { getBusinessDate } from '@tonnebook/shared/dates';
import { formatDate } from '@tonnebook/shared/format';
import type { Tenant } from '@tonnebook/shared/records/team';
import { INVITATION_LIFETIME_DAYS, type InvitationInput } from '@tonnebook/shared/team/invitations';
import type { Instant } from '@tonnebook/shared/values';
import type { EmailMessage } from '../email/message';
import { queueEmail } from '../email/sendEmail';
import type { RecordTransaction } from '../recordTransaction';
import { PUBLIC_BASE_URL } from '../settings';

export type AccountEmail = Omit<EmailMessage, 'to'>;

/** The first path segment of each page that an account email links to. */
export const ACCOUNT_PAGE_PATHS = {
  invitation: '/invitation',
  passwordReset: '/reset-password',
  cancelDeletion: '/cancel-deletion',
} as const;

function buildPageUrl(page: keyof typeof ACCOUNT_PAGE_PATHS, token: string): string {
  return `${PUBLIC_BASE_URL.value()}${ACCOUNT_PAGE_PATHS[page]}/${token}`;
}

/** The member is also the sender, so neither sender verification nor a quota applies. */
export function queueAccountEmail(
  transaction: RecordTransaction,
  { member, tenant }: SessionProfile,
  message: AccountEmail,
): Promise<void> {
  const context = { ...transaction.context, tenant, member, operationId: randomUUID() };
  return queueEmail(transaction, context, { ...message, to: member.email });
}

export function buildInvitationEmail(
  { member, tenant }: SessionProfile,
  { email, role }: InvitationInput,
  code: string,
): EmailMessage {
  return {
    to: email,
    subject: `Join ${tenant.name} on Tonnebook`,
    paragraphs: [
      `${member.name} has invited you to join ${tenant.name} on Tonnebook, with the ${role} role.`,
      `Accept with the button, or choose “Join with an invitation” in the app and enter this code. It works for ${INVITATION_LIFETIME_DAYS} days, for this email address only.`,
    ],
    code,
    button: { label: 'Accept invitation', url: buildPageUrl('invitation', code) },
    containsSecret: true,
  };
}

export function buildPasswordResetEmail(token: string, lifetimeMinutes: number): AccountEmail {
  return {
    subject: 'Reset your Tonnebook password',
    paragraphs: [
      `Use this link to choose a new password. It works once, for ${lifetimeMinutes} minutes.`,
      'If you did not ask for it, ignore this email. Your password stays the same.',
    ],
    button: { label: 'Choose a new password', url: buildPageUrl('passwordReset', token) },
    containsSecret: true,
  };
}

export const PASSWORD_CHANGED_EMAIL: AccountEmail = {
  subject: 'Your Tonnebook password was changed',
  paragraphs: [
    'Your password was just changed, and your other devices were signed out.',
    'If this was not you, choose “Forgot password?” on the sign-in screen now, and tell your Admin.',
  ],
};

export function formatDeletionDate(tenant: Tenant, deletionDueAt: Instant): string {
  return formatDate(getBusinessDate(deletionDueAt, tenant.timeZone));
}

export function buildDeletionEmail(
  tenant: Tenant,
  deletionDueAt: Instant,
  token: string,
): AccountEmail {
  const date = formatDeletionDate(tenant, deletionDueAt);
  return {
    subject: `${tenant.name} will be deleted on ${date}`,
    paragraphs: [
      `An Admin asked to delete ${tenant.name} from Tonnebook. Everyone has been signed out, and the company’s public pages are switched off.`,
      `On ${date} all its records, files and accounts will be deleted for good. To keep them, cancel before that day.`,
    ],
    button: { label: 'Cancel the deletion', url: buildPageUrl('cancelDeletion', token) },
    containsSecret: true,
  };
}
