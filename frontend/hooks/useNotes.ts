import type { Buyer } from '@tonnebook/shared/crm/buyers';
import { buildNewNote } from '@tonnebook/shared/crm/notes';
import type { Note } from '@tonnebook/shared/records/crm';
import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import {
  buildCommandWrite,
  buildOwnerCreate,
  buildOwnerUpdate,
  type WriteRequest,
  type WriteTarget,
} from '../services/writeQueue/writeRequests';

interface NoteWrites {
  buildCreateWrite(noteId: string, text: string): WriteRequest;
  buildUpdateWrite(note: Note, text: string, version: number): WriteRequest;
  buildDeleteWrite(noteId: string): WriteRequest;
}

const DRAFT_KEY_PREFIX = 'note:';

/** `recordId` is the edited note, or the buyer of a new one. */
export function getNoteDraftKey(recordId: string): string {
  return DRAFT_KEY_PREFIX + recordId;
}

export function isNoteDraftKey(draftKey = ''): boolean {
  return draftKey.startsWith(DRAFT_KEY_PREFIX);
}

export function useNoteWrites(buyer: Buyer): NoteWrites {
  const { t } = useTranslation();
  const { member } = useSession();

  function buildTarget(recordId: string, action: 'save' | 'delete'): WriteTarget<'notes'> {
    const label = t(`crm.notes.writeLabel.${action}`, { company: buyer.company });
    return { collection: 'notes', recordId, label, parentIds: [buyer.id] };
  }

  return {
    buildCreateWrite(noteId, text) {
      const target = buildTarget(noteId, 'save');
      return buyer.ownerId === member.id
        ? buildOwnerCreate(target, buildNewNote(buyer, text, member.id))
        : buildCommandWrite(target, 'createNote', { noteId, buyerId: buyer.id, text });
    },

    buildUpdateWrite(note, text, version) {
      const target = buildTarget(note.id, 'save');
      return note.ownerId === member.id && note.authorId === member.id
        ? buildOwnerUpdate(target, { text })
        : buildCommandWrite(target, 'updateNote', { noteId: note.id, version, text });
    },

    buildDeleteWrite: (noteId) =>
      buildCommandWrite(buildTarget(noteId, 'delete'), 'deleteNote', { noteId }),
  };
}
