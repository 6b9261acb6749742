import { secureSessionStorage } from '../../../services/device/secureSessionStorage';

const mockKeychain = { values: new Map(), remainingWrites: Infinity };

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.values.get(key) ?? null,
  deleteItemAsync: async (key) => void mockKeychain.values.delete(key),
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key ${key}`);
    if (Buffer.byteLength(value) > 2048) throw new Error('Value is larger than 2048 bytes');
    if (mockKeychain.remainingWrites-- <= 0) throw new Error('The app was terminated');
    mockKeychain.values.set(key, value);
  },
}));

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_SESSION = JSON.stringify({ token: 'a'.repeat(3000), name: '宁波'.repeat(600) });

beforeEach(() => Object.assign(mockKeychain, { values: new Map(), remainingWrites: Infinity }));

describe('secureSessionStorage', () => {
  it("stores a session larger than 2 KB under Firebase's key", async () => {
    await secureSessionStorage.setItem(FIREBASE_KEY, LONG_SESSION);

    expect(await secureSessionStorage.getItem(FIREBASE_KEY)).toBe(LONG_SESSION);
  });

  it('keeps the previous session when a write is interrupted', async () => {
    await secureSessionStorage.setItem(FIREBASE_KEY, 'previous');
    mockKeychain.remainingWrites = 2;

    await expect(secureSessionStorage.setItem(FIREBASE_KEY, LONG_SESSION)).rejects.toThrow();

    expect(await secureSessionStorage.getItem(FIREBASE_KEY)).toBe('previous');
  });

  it('leaves no chunk behind after an overwrite and a removal', async () => {
    await secureSessionStorage.setItem(FIREBASE_KEY, LONG_SESSION);
    await secureSessionStorage.setItem(FIREBASE_KEY, 'shorter');

    await secureSessionStorage.removeItem(FIREBASE_KEY);

    expect(mockKeychain.values.size).toBe(0);
  });
});
