import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { getPendingInvitation, issueInvitation } from '../../services/team/invitations';

export function resendInvitation(
  context: MemberContext,
  { invitationId }: ParsedInput<'resendInvitation'>,
): Promise<null> {
  return issueInvitation(context, async (transaction, issuance) => {
    const invitation = await getPendingInvitation(transaction, invitationId);
    transaction.updateRecord('invitations', invitation.id, issuance);
    return invitation;
  });
}
