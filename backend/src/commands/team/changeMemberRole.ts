import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { getUndeletedMember, updateMemberClaims } from '../../services/members';
import { runOperation } from '../../services/operations';
import { releaseAdminRole } from '../../services/team/admins';

export async function changeMemberRole(
  context: MemberContext,
  { memberId, role }: ParsedInput<'changeMemberRole'>,
): Promise<null> {
  await runOperation(context, async (transaction) => {
    const member = await getUndeletedMember(transaction, memberId);
    if (member.role === role) return;
    await releaseAdminRole(transaction, member);
    transaction.updateRecord('members', memberId, { role });
  });
  await updateMemberClaims(await context.records.getRecord('members', memberId));
  return null;
}
