import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { AppError } from '@tonnebook/shared/errors';
import type { UserContext } from '../../services/context';
import { markLinkTokenUsed } from '../../services/linkTokens';
import { createMember, getMembershipReference, updateMemberClaims } from '../../services/members';
import { runRecordTransaction } from '../../services/recordTransaction';
import { hashSecret } from '../../services/secretHashing';
import { getInvitationLink, loadRedeemableInvitation } from '../../services/team/invitations';

export async function redeemInvitation(
  { token, now }: UserContext,
  { code, userName, password }: ParsedInput<'redeemInvitation'>,
): Promise<null> {
  const { uid } = token;
  const { tenantId } = await getInvitationLink(code);
  const passwordHash = await hashSecret(password);

  const member = await runRecordTransaction(
    { tenantId, actorId: uid, now },
    async (transaction) => {
      const link = await getInvitationLink(code, transaction);
      const membership = await transaction.firestoreTransaction.get(getMembershipReference(uid));
      const isReplay = link.usedAt !== null && membership.get('tenantId') === tenantId;
      if (isReplay) return transaction.getRecord('members', uid);

      const { invitation } = await loadRedeemableInvitation(transaction, link, now);
      const { email, role } = invitation;
      if (token.email?.toLowerCase() !== email) {
        throw new AppError(
          'invitation-email-mismatch',
          `The token's email differs from that of invitation ${invitation.id}`,
        );
      }
      if (membership.exists)
        throw new AppError('member-of-other-company', `User ${uid} already has a tenant`);

      markLinkTokenUsed(transaction, link);
      transaction.updateRecord('invitations', invitation.id, { status: 'Accepted' });
      // The code was sent only to `email`, so presenting it verifies that address.
      return createMember(
        transaction,
        { id: uid, name: userName, email, role, isEmailVerified: true },
        passwordHash,
      );
    },
  );
  await updateMemberClaims(member);
  return null;
}
