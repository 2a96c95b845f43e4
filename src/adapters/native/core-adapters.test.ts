import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import { z } from 'zod';

import { readSetting, writeSetting } from '@/database/local-settings';
import { openInMemoryDatabase } from '@/testing/database';

import { createNativeCoreAdapters } from './core-adapters';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const createAdapters = () => createNativeCoreAdapters('https://relaywatch.example');

describe('token store', () => {
  it('keeps the token readable while the phone is locked', async () => {
    await createAdapters().tokenStore.write('secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });

  it('tells a read error from an absent token', async () => {
    jest
      .mocked(SecureStore.getItemAsync)
      .mockRejectedValueOnce(new Error('interaction not allowed'));

    await expect(createAdapters().tokenStore.read()).rejects.toThrow('interaction not allowed');
  });
});

it('reports the background and the return from it, but not the inactive state', () => {
  const onChange = jest.fn();
  createAdapters().appLifecycle.subscribe(onChange);
  const [, reportStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach((status) =>
    reportStatus(status),
  );

  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

describe('network monitor', () => {
  it("turns off NetInfo's requests to a third party", () => {
    createAdapters();

    expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [['wifi', 'wifi'], 0],
    [['wifi', 'cellular'], 1],
    [['wifi', 'none', 'wifi'], 2],
  ])('counts the changes in %j', (types, expectedCount) => {
    const onChange = jest.fn();
    createAdapters().networkMonitor.subscribe(onChange);
    const [reportState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

    types.forEach((type) => reportState({ type, isConnected: type !== 'none' }));

    expect(onChange).toHaveBeenCalledTimes(expectedCount);
  });
});

it('migrates and queries through the asynchronous expo-sqlite API', async () => {
  const { executeScript, executeStatement, selectRows } = await openInMemoryDatabase();
  jest.mocked(openDatabaseAsync).mockResolvedValue({
    execAsync: executeScript,
    runAsync: executeStatement,
    getAllAsync: selectRows,
  });
  const { database } = createAdapters();

  await writeSetting(database, 'soundOn', false);

  expect(await readSetting(database, 'soundOn', z.boolean())).toBe(false);
});
