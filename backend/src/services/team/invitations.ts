import { randomInt } from 'node:crypto';
import type { InvitationPreview } from '@tonnebook/shared/commands/team';
import { DAY_MS } from '@tonnebook/shared/dates';
import { AppError } from '@tonnebook/shared/errors';
import type { Invitation, Tenant } from '@tonnebook/shared/records/team';
import {
  formatInvitationCode,
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_DAYS,
} from '@tonnebook/shared/team/invitations';
import type { Instant } from '@tonnebook/shared/values';
import type { MemberContext } from '../context';
import { queueEmail } from '../email/sendEmail';
import { findLinkToken, revokeLinkTokens, storeLinkToken, type LinkToken } from '../linkTokens';
import { runOperation } from '../operations';
import { RecordReader } from '../recordReader';
import type { RecordTransaction } from '../recordTransaction';
import { buildInvitationEmail } from './accountEmails';

type Issuance = Pick<Invitation, 'inviterId' | 'expiresAt'>;

function generateInvitationCode(): string {
  const characters = Array.from(
    { length: INVITATION_CODE_LENGTH },
    () => INVITATION_CODE_ALPHABET[randomInt(INVITATION_CODE_ALPHABET.length)],
  );
  return formatInvitationCode(characters.join(''));
}

/** Stores a new code for the invitation that `writeInvitation` creates or updates, and emails it. */
export function issueInvitation(
  context: MemberContext,
  writeInvitation: (transaction: RecordTransaction, issuance: Issuance) => Promise<Invitation>,
): Promise<null> {
  const code = generateInvitationCode();
  const expiresAt = context.now + INVITATION_LIFETIME_DAYS * DAY_MS;
  return runOperation(context, async (transaction) => {
    const invitation = await writeInvitation(transaction, {
      inviterId: context.actorId,
      expiresAt,
    });
    await storeLinkToken(transaction, code, {
      purpose: 'invitation',
      subjectId: invitation.id,
      expiresAt,
    });
    await queueEmail(transaction, context, buildInvitationEmail(context, invitation, code));
    return null;
  });
}

export async function getPendingInvitation(
  transaction: RecordTransaction,
  invitationId: string,
): Promise<Invitation> {
  const invitation = await transaction.getRecord('invitations', invitationId);
  if (invitation.status !== 'Pending')
    throw new AppError('invitation-invalid', `Invitation ${invitationId} is ${invitation.status}`);
  return invitation;
}

export async function markInvitationRevoked(
  transaction: RecordTransaction,
  invitationId: string,
): Promise<void> {
  await revokeLinkTokens(transaction, 'invitation', invitationId);
  transaction.updateRecord('invitations', invitationId, { status: 'Revoked' });
}

/** Returns used and expired links too. */
export async function getInvitationLink(
  code: string,
  transaction?: RecordTransaction,
): Promise<LinkToken> {
  const link = await findLinkToken(code, 'invitation', transaction);
  if (!link) throw new AppError('invitation-invalid', 'code matches no invitation');
  return link;
}

/** Throws unless `link` can be redeemed at `now`. */
export async function loadRedeemableInvitation(
  records: RecordReader,
  link: LinkToken,
  now: Instant,
): Promise<{ invitation: Invitation; tenant: Tenant }> {
  const [invitation, tenant] = await Promise.all([
    records.findRecord('invitations', link.subjectId),
    records.findRecord('tenants', link.tenantId),
  ]);
  if (invitation?.status !== 'Pending' || tenant?.deletionDueAt !== null) {
    throw new AppError(
      'invitation-invalid',
      `Invitation ${link.subjectId} is not pending in an active tenant`,
    );
  }
  if (link.expiresAt <= now)
    throw new AppError('invitation-expired', `Invitation ${invitation.id} has expired`);
  return { invitation, tenant };
}

export async function loadInvitationPreview(
  code: string,
  now: Instant,
): Promise<{ preview: InvitationPreview; tenant: Tenant }> {
  const link = await getInvitationLink(code);
  const records = new RecordReader(link.tenantId);
  const { invitation, tenant } = await loadRedeemableInvitation(records, link, now);
  const inviter = await records.getRecord('members', invitation.inviterId);
  const { email, role } = invitation;
  return { tenant, preview: { companyName: tenant.name, inviterName: inviter.name, email, role } };
}
