import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { getUndeletedMember } from '../../services/members';
import { runOperation } from '../../services/operations';

export function reactivateMember(
  context: MemberContext,
  { memberId }: ParsedInput<'reactivateMember'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const member = await getUndeletedMember(transaction, memberId);
    if (!member.active) transaction.updateRecord('members', memberId, { active: true });
    return null;
  });
}
