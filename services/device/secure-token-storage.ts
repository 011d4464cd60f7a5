import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../services';

const TOKENS_KEY = 'tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS)) ?? 'null'),
  write: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
