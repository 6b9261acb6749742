import { createStore } from 'zustand/vanilla';

/** The ids of the visible sheets, from bottom to top. */
export const openSheetsStore = createStore<string[]>(() => []);

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(sheetId: string): () => void {
  openSheetsStore.setState((sheetIds) => [...sheetIds, sheetId], true);
  return () =>
    openSheetsStore.setState((sheetIds) => sheetIds.filter((id) => id !== sheetId), true);
}
