import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { AppError } from '@tonnebook/shared/errors';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiRemove'
>;

type StorageArea = 'cache' | 'draft' | 'queue';

/** Each account's entries have their own prefix, so the next account reads none of them. */
export function getKeyPrefix(area: StorageArea, userId: string): string {
  return `${area}:${userId}:`;
}

/** Returns `undefined` for a missing or corrupt value. */
export function parseStoredJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readEntries(
  storage: KeyValueStorage,
  prefix: string,
): Promise<{ key: string; text: string }[]> {
  const pairs = await storage.multiGet(await listKeys(storage, prefix));
  return pairs.map(([key, text]) => ({ key, text: text ?? '' }));
}

export async function removeEntries(storage: KeyValueStorage, prefix: string): Promise<void> {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) await storage.multiRemove(keys);
}

export function removeCacheEntries(storage: KeyValueStorage): Promise<void> {
  return removeEntries(storage, 'cache:');
}

/** Stores a value that the server does not hold, evicting the cache if storage is full. */
export async function storeUnsentValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const text = JSON.stringify(value);
  try {
    await storage.setItem(key, text).catch(async () => {
      await removeCacheEntries(storage);
      await storage.setItem(key, text);
    });
  } catch (error) {
    throw new AppError(
      'storage-full',
      `Storing ${key} failed after cache eviction: ${String(error)}`,
    );
  }
}
