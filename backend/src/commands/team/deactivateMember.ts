import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { buildSessionRevocation, getUndeletedMember } from '../../services/members';
import { runOperation } from '../../services/operations';
import { releaseAdminRole } from '../../services/team/admins';

export function deactivateMember(
  context: MemberContext,
  { memberId }: ParsedInput<'deactivateMember'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const member = await getUndeletedMember(transaction, memberId);
    if (!member.active) return null;
    await releaseAdminRole(transaction, member);
    // Without the revocation, a reactivation would make the member's earlier tokens valid again.
    transaction.updateRecord('members', memberId, {
      ...buildSessionRevocation(context.now),
      active: false,
    });
    return null;
  });
}
