import { AppError } from '@tonnebook/shared/errors';
import { validateMedia } from '@tonnebook/shared/media';
import type { LocalFileStore } from '../../frontend/services/media/localFiles';
import type { MediaStore } from '../../frontend/services/media/mediaStore';
import { parseStoredJson, type KeyValueStorage } from '../../frontend/services/storage';

const URL_PREFIX = 'device-media://';

interface StoredEntry {
  mimeType: string;
  localUri: string;
}

function calculateChecksum(bytes: Uint8Array): number {
  return bytes.reduce((checksum, byte) => (Math.imul(checksum, 31) + byte) >>> 0, bytes.length);
}

/** A `MediaStore` whose files stay on this device, so public pages and colleagues cannot load them. */
export function createDeviceMediaStore(
  localFiles: LocalFileStore,
  storage: KeyValueStorage,
): MediaStore {
  async function findEntry(url: string): Promise<StoredEntry | undefined> {
    if (!url.startsWith(URL_PREFIX)) return undefined;
    return parseStoredJson(await storage.getItem(url)) as StoredEntry | undefined;
  }

  return {
    async put({ kind, recordId, base64 }) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const mimeType = validateMedia(kind, bytes);
      const url = `${URL_PREFIX}${recordId}/${calculateChecksum(bytes)}`;
      if (!(await findEntry(url))) {
        const entry: StoredEntry = {
          mimeType,
          localUri: localFiles.saveFile({ mimeType, base64 }),
        };
        await storage.setItem(url, JSON.stringify(entry));
      }
      return url;
    },

    async remove(url) {
      const entry = await findEntry(url);
      if (!entry) return;
      await storage.removeItem(url);
      localFiles.removeFile(entry.localUri);
    },

    async read(url) {
      const entry = await findEntry(url);
      if (!entry) throw new AppError('not-found', `File ${url} is not on this device`);
      return { mimeType: entry.mimeType, base64: await localFiles.readBase64(entry.localUri) };
    },

    async getDisplayUri(url) {
      const entry = await findEntry(url);
      return entry ? localFiles.getDisplayUri(entry.localUri) : null;
    },
  };
}
