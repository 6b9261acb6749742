import type { ParsedInput } from '@tonnebook/shared/commands/index';
import type { MemberContext } from '../../services/context';
import { runOperation } from '../../services/operations';
import { assertCurrentVersion } from '../../services/recordMetadata';

export function updateNote(
  context: MemberContext,
  { noteId, version, text }: ParsedInput<'updateNote'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const note = await transaction.getAccessibleRecord(context.member, 'notes', noteId);
    assertCurrentVersion(note, version);
    transaction.updateRecord('notes', noteId, { text });
    return null;
  });
}
