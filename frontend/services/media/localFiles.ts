import { readEntries, type KeyValueStorage } from '../storage';
import type { FileContent } from './mediaStore';

/** Holds the files that drafts, queued writes and the cache refer to, across restarts. */
export interface LocalFileStore {
  /** Returns the file's local URI. */
  saveFile(content: FileContent): string;
  isLocalUri(uri: string): boolean;
  /** Returns a URI that an image view can load. */
  getDisplayUri(localUri: string): string;
  readBase64(localUri: string): Promise<string>;
  listFiles(): string[];
  removeFile(localUri: string): void;
}

/** Removes the files that no stored entry mentions. A file saved during the call is left alone. */
export async function removeUnreferencedFiles(
  localFiles: LocalFileStore,
  storage: KeyValueStorage,
): Promise<void> {
  const localUris = localFiles.listFiles();
  if (localUris.length === 0) return;
  const entries = await readEntries(storage, '');
  for (const localUri of localUris) {
    if (!entries.some(({ text }) => text.includes(localUri))) localFiles.removeFile(localUri);
  }
}
