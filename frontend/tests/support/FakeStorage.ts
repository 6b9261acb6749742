import type { KeyValueStorage } from '../../services/storage';

export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** The total length of the values beyond which `setItem` fails. */
  capacity = Infinity;

  getUsedLength() {
    return [...this.entries.values()].reduce((total, value) => total + value.length, 0);
  }

  getItem = async (key: string) => this.entries.get(key) ?? null;

  setItem = async (key: string, value: string) => {
    const requiredLength =
      this.getUsedLength() - (this.entries.get(key)?.length ?? 0) + value.length;
    if (requiredLength > this.capacity)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.entries.set(key, value);
  };

  removeItem = async (key: string) => void this.entries.delete(key);
  getAllKeys = async () => [...this.entries.keys()];
  multiGet = async (keys: readonly string[]) =>
    keys.map((key): [string, string | null] => [key, this.entries.get(key) ?? null]);
  multiRemove = async (keys: readonly string[]) => keys.forEach((key) => this.entries.delete(key));
}
