import type { AxiosInstance } from 'axios';

import type { SocketClient } from '@/api/socket-client';
import type { Database } from '@/database/database';

import type { AlarmAdapters } from './alarm-adapters';
import type { AppLifecycle } from './app-lifecycle';
import type { HistoryAdapters } from './history-adapters';
import type { NetworkMonitor } from './network-monitor';
import type { TokenStore } from './token-store';

export interface CoreAdapters {
  httpClient: AxiosInstance;
  socketClient: SocketClient;
  tokenStore: TokenStore;
  /** Holds the token of a signed-out session until the server has revoked it. */
  signedOutTokenStore: TokenStore;
  database: Database;
  appLifecycle: AppLifecycle;
  networkMonitor: NetworkMonitor;
  createUuid: () => string;
}

/** Everything that the app needs from its platform. The entry point passes it to `App`. */
export type Adapters = CoreAdapters & AlarmAdapters & HistoryAdapters;
