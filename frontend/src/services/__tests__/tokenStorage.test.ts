import { secureTokenStorage } from '../tokenStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  // As on iOS, updating an item changes its value and not its accessibility.
  setItemAsync: async (key, value, options) =>
    mockKeychain.set(key, { ...options, ...mockKeychain.get(key), value }),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => {
  mockKeychain.clear();
  mockKeychain.set('session-token', { value: 'token', keychainAccessible: 'whenUnlocked' });
});

it('migrates the token of an earlier release to an item that a locked phone can read', async () => {
  expect(await secureTokenStorage.getToken()).toBe('token');
  const expected = [{ value: 'token', keychainAccessible: 'afterFirstUnlock' }];
  expect([...mockKeychain.values()]).toEqual(expected);
});

it('leaves no token after sign-out', async () => {
  await secureTokenStorage.setToken(null);
  expect(await secureTokenStorage.getToken()).toBeNull();
});
