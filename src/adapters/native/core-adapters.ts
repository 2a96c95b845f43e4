import { randomUUID } from 'expo-crypto';

import { createHttpClient } from '@/api/http-client';
import { SocketIoClient } from '@/api/socket-client';
import { createMigratedDatabase } from '@/database/migrations';

import type { CoreAdapters } from '..';
import { nativeAppLifecycle } from './app-lifecycle';
import { openSqliteDatabase } from './database';
import { createNativeNetworkMonitor } from './network-monitor';
import { createSecureTokenStore } from './token-store';

export function createNativeCoreAdapters(serverUrl: string): CoreAdapters {
  return {
    httpClient: createHttpClient(serverUrl),
    socketClient: new SocketIoClient(serverUrl),
    tokenStore: createSecureTokenStore('sessionToken'),
    signedOutTokenStore: createSecureTokenStore('signedOutToken'),
    database: createMigratedDatabase(openSqliteDatabase),
    appLifecycle: nativeAppLifecycle,
    networkMonitor: createNativeNetworkMonitor(),
    createUuid: randomUUID,
  };
}
