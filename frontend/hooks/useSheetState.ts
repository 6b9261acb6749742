import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

interface SheetState {
  isOpen: boolean;
  open(): void;
  close(): void;
}

/** The `draftKey` of the form that the user chose to edit in the list of unsent changes. */
export function useEditedDraftKey(): string | undefined {
  return useLocalSearchParams<{ editDraft?: string }>().editDraft;
}

/** Pass the `draftKey` of the sheet's form, so that editing its rejected write reopens the sheet. */
export function useSheetState(draftKey?: string): SheetState {
  const editedDraftKey = useEditedDraftKey();
  const [isOpen, setIsOpen] = useState(draftKey !== undefined && draftKey === editedDraftKey);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
