import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../services/services';

const TOKEN_KEY = 'identity-token';

/** The token never moves to another device, and a sync can still read it just after the screen locks. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createTokenStore(): TokenStore {
  return {
    read: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
    write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
    delete: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  };
}
