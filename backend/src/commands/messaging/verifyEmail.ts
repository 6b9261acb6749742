import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

export function verifyEmail(context: MemberContext): Promise<null> {
  return runOperation(context, async (transaction) => {
    transaction.updateRecord('members', context.member.id, { isEmailVerified: true });
    return null;
  });
}
