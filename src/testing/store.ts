import { clearAllListeners } from '@reduxjs/toolkit';
import { cleanupAsync } from '@testing-library/react-native';

import { api } from '@/api';
import { createAppStore, startApp, type AppStore } from '@/store';

import { createTestAdapters, type TestAdapters } from './adapters';
import { FakeServer, SESSION_TOKEN } from './fake-server';
import { runAndFlush } from './flush';

export interface TestOptions {
  server?: FakeServer;
  isSignedIn?: boolean;
  adapters?: Partial<TestAdapters>;
}

export interface TestContext {
  store: AppStore;
  server: FakeServer;
  adapters: TestAdapters;
}

const runningStores: AppStore[] = [];

/** Ends the app as the system would kill it: nothing is saved first. */
export async function stopTestApp(): Promise<void> {
  await cleanupAsync();
  await runAndFlush(() => {
    for (const store of runningStores.splice(0)) {
      store.dispatch(clearAllListeners());
      store.dispatch(api.util.resetApiState());
    }
  });
}

afterEach(stopTestApp);

/** Starts the real store against a fake server, and waits until its requests have been answered. */
export async function startTestStore(options: TestOptions = {}): Promise<TestContext> {
  const { server = new FakeServer(), isSignedIn = true } = options;
  const defaultAdapters = await createTestAdapters(server, isSignedIn ? SESSION_TOKEN : null);
  const adapters = { ...defaultAdapters, ...options.adapters };
  const store = createAppStore(adapters);
  runningStores.push(store);
  await runAndFlush(() => store.dispatch(startApp()));
  return { store, server, adapters };
}
