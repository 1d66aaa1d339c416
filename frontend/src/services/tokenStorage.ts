import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './types';

const TOKEN_KEY = 'session-token-2';
/** Readable only while the phone is unlocked. A write keeps an item's accessibility. */
const PREVIOUS_TOKEN_KEY = 'session-token';

async function setToken(token: string | null): Promise<void> {
  // The background refresh reads the token while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  if (token) await SecureStore.setItemAsync(TOKEN_KEY, token, options);
  else await SecureStore.deleteItemAsync(TOKEN_KEY);
  await SecureStore.deleteItemAsync(PREVIOUS_TOKEN_KEY);
}

async function migrateToken(): Promise<string | null> {
  const token = await SecureStore.getItemAsync(PREVIOUS_TOKEN_KEY);
  if (token) await setToken(token);
  return token;
}

export const secureTokenStorage: TokenStorage = {
  getToken: async () => (await SecureStore.getItemAsync(TOKEN_KEY)) ?? migrateToken(),
  setToken,
};
