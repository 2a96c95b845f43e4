import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../token-store';

export function createSecureTokenStore(key: string): TokenStore {
  // The background task reads the token while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (token) => SecureStore.setItemAsync(key, token, options),
    clear: () => SecureStore.deleteItemAsync(key, options),
  };
}
