import type { CoreAdapters } from '@/adapters';
import { createNativeCoreAdapters } from '@/adapters/native/core-adapters';
import type { TokenStore } from '@/adapters/token-store';
import { Platform } from 'react-native';

function createLocalStorageTokenStore(key: string): TokenStore {
  return {
    read: async () => localStorage.getItem(key),
    write: async (token) => localStorage.setItem(key, token),
    clear: async () => localStorage.removeItem(key),
  };
}

/** The native adapters, except that a browser has no keychain. */
export function createDevCoreAdapters(serverUrl: string): CoreAdapters {
  const adapters = createNativeCoreAdapters(serverUrl);
  if (Platform.OS !== 'web') {
    return adapters;
  }
  return {
    ...adapters,
    tokenStore: createLocalStorageTokenStore('sessionToken'),
    signedOutTokenStore: createLocalStorageTokenStore('signedOutToken'),
  };
}
