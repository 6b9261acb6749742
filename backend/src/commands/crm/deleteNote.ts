import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { MANAGER_ROLES } from '@tonnebook/shared/roles';
import { assertRole } from '../../services/authentication';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';

export function deleteNote(
  context: MemberContext,
  { noteId }: ParsedInput<'deleteNote'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const note = await transaction.getAccessibleRecord(context.member, 'notes', noteId);
    if (note.authorId !== context.member.id) assertRole(context.member, MANAGER_ROLES);
    transaction.deleteRecord('notes', note);
    return null;
  });
}
