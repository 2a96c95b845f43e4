import { randomUUID } from 'node:crypto';

import type { TokenStore } from '@/adapters/token-store';
import { createHttpClient } from '@/api/http-client';

import { createTestAlarmAdapters } from './alarm-adapters';
import { createTestDatabase } from './database';
import type { FakeServer } from './fake-server';
import { runAndFlush } from './flush';
import { createTestHistoryAdapters } from './history-adapters';

export const SERVER_URL = 'https://relaywatch.example';

class InMemoryTokenStore implements TokenStore {
  constructor(private token: string | null) {}

  async read() {
    return this.token;
  }

  async write(token: string) {
    this.token = token;
  }

  async clear() {
    this.token = null;
  }
}

class FakeEventSource<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void) {
    this.listeners.add(listener);
  }

  emitChange(value: Value) {
    return runAndFlush(() => this.listeners.forEach((listener) => listener(value)));
  }
}

class FakeAppLifecycle extends FakeEventSource<boolean> {
  private isInForeground = true;

  isForeground() {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean) {
    this.isInForeground = isForeground;
    return this.emitChange(isForeground);
  }
}

export async function createTestAdapters(server: FakeServer, token: string | null) {
  const httpClient = createHttpClient(SERVER_URL);
  httpClient.defaults.adapter = server.axiosAdapter;
  return {
    httpClient,
    socketClient: server.socketClient,
    tokenStore: new InMemoryTokenStore(token) as TokenStore,
    signedOutTokenStore: new InMemoryTokenStore(null) as TokenStore,
    database: await createTestDatabase(),
    appLifecycle: new FakeAppLifecycle(),
    networkMonitor: new FakeEventSource<void>(),
    createUuid: (): string => randomUUID(),
    ...createTestAlarmAdapters(),
    ...createTestHistoryAdapters(),
  };
}

export type TestAdapters = Awaited<ReturnType<typeof createTestAdapters>>;
