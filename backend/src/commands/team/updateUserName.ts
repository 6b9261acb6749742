import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

export function updateUserName(
  context: MemberContext,
  { name }: ParsedInput<'updateUserName'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    transaction.updateRecord('members', context.member.id, { name });
    return null;
  });
}
