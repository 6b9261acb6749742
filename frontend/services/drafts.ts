import * as z from 'zod';
import {
  getKeyPrefix,
  parseStoredJson,
  readEntries,
  storeUnsentValue,
  type KeyValueStorage,
} from './storage';

export const draftSchema = z.object({
  /** The fields that differ from the form's default values. */
  changes: z.record(z.string(), z.unknown()),
  /** The id of the record that the form creates. It stays the same across resubmissions. */
  newRecordId: z.string(),
  /** The rejected write that submitting this draft replaces. */
  replacedOperationId: z.string().optional(),
});

export type Draft = z.infer<typeof draftSchema>;

export interface DraftStore {
  getDraft(draftKey: string): Draft | undefined;
  saveDraft(draftKey: string, draft: Draft): Promise<void>;
  removeDraft(draftKey: string): Promise<void>;
}

/** Loads the user's drafts into memory, so that a form opens with its draft in the first render. */
export async function openDraftStore(
  storage: KeyValueStorage,
  userId: string,
): Promise<DraftStore> {
  const prefix = getKeyPrefix('draft', userId);
  const entries = await readEntries(storage, prefix);
  const drafts = new Map(
    entries.map(({ key, text }) => [
      key.slice(prefix.length),
      draftSchema.safeParse(parseStoredJson(text)).data,
    ]),
  );
  return {
    getDraft: (draftKey) => drafts.get(draftKey),
    saveDraft(draftKey, draft) {
      drafts.set(draftKey, draft);
      return storeUnsentValue(storage, prefix + draftKey, draft);
    },
    removeDraft(draftKey) {
      drafts.delete(draftKey);
      return storage.removeItem(prefix + draftKey);
    },
  };
}
