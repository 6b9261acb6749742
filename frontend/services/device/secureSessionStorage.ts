/**
 * Adapts SecureStore to Firebase Auth. SecureStore rejects the characters in Firebase's keys, and
 * values above about 2 KB can fail on iOS, so a value is stored in chunks. A write fills the
 * unused one of two slots and then switches the header, so an interrupted write loses nothing.
 */
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';

// 500 code points take at most 2,000 bytes in UTF-8.
const CHUNK_PATTERN = /[^]{1,500}/gu;
// A token refresh can finish while the phone is locked, and a backup must not carry the session.
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

interface ChunkHeader {
  slot: number;
  chunkCount: number;
}

function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

function listChunkKeys(key: string, { slot, chunkCount }: ChunkHeader): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${encodeKey(key)}.${slot}.${index}`);
}

async function readHeader(key: string): Promise<ChunkHeader | null> {
  return JSON.parse((await getItemAsync(encodeKey(key))) ?? 'null');
}

async function deleteChunks(key: string, header: ChunkHeader | null): Promise<void> {
  if (header)
    await Promise.all(listChunkKeys(key, header).map((chunkKey) => deleteItemAsync(chunkKey)));
}

export const secureSessionStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const header = await readHeader(key);
    if (!header) return null;
    const chunks = await Promise.all(
      listChunkKeys(key, header).map((chunkKey) => getItemAsync(chunkKey)),
    );
    return chunks.includes(null) ? null : chunks.join('');
  },

  async setItem(key, value) {
    const previousHeader = await readHeader(key);
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const header = { slot: previousHeader?.slot === 0 ? 1 : 0, chunkCount: chunks.length };
    await Promise.all(
      listChunkKeys(key, header).map((chunkKey, index) =>
        setItemAsync(chunkKey, chunks[index] ?? '', WRITE_OPTIONS),
      ),
    );
    await setItemAsync(encodeKey(key), JSON.stringify(header), WRITE_OPTIONS);
    await deleteChunks(key, previousHeader);
  },

  async removeItem(key) {
    const header = await readHeader(key);
    await deleteItemAsync(encodeKey(key));
    await deleteChunks(key, header);
  },
};
