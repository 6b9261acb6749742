import type { ParsedInput } from '@tonnebook/shared/commands/index';
import { buildNewNote } from '@tonnebook/shared/crm/notes';
import type { MemberContext } from '../../services/context';
import { getBuyerRecords } from '../../services/crm/buyers';
import { runOperation } from '../../services/operations';

export function createNote(
  context: MemberContext,
  { noteId, buyerId, text }: ParsedInput<'createNote'>,
): Promise<null> {
  return runOperation(context, async (transaction) => {
    const [buyer] = await getBuyerRecords(transaction, buyerId);
    transaction.createRecord('notes', buildNewNote(buyer, text, context.member.id), noteId);
    return null;
  });
}
