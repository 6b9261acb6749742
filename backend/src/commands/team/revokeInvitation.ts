import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { getPendingInvitation, markInvitationRevoked } from '../../services/team/invitations';

export function revokeInvitation(
  context: MemberContext,
  { invitationId }: ParsedInput<'revokeInvitation'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const invitation = await getPendingInvitation(transaction, invitationId);
    await markInvitationRevoked(transaction, invitation.id);
    return null;
  });
}
