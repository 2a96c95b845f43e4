import { api } from '@/api';
import {
  createDevice,
  createDevices,
  createDeviceState,
  createEvent,
  createEvents,
  SERIAL,
} from '@/testing/factories';
import { FakeServer } from '@/testing/fake-server';
import { runAndFlush } from '@/testing/flush';
import { startTestStore, stopTestApp, type TestContext } from '@/testing/store';

import { MAX_CACHED_DASHBOARD_COUNT, MAX_CACHED_EVENT_COUNT } from './selectors';
import { selectChannels } from '../channels/selectors';
import { selectIsLive } from '../connection/selectors';
import { selectDevice, selectDevices } from '../devices/selectors';
import { MAX_DEVICE_LIST_COUNT } from '../events/slice';
import { fetchFirstPage, fetchNextPage } from '../events/thunks';
import { selectCurrentUser } from '../session/selectors';
import { signOut } from '../session/thunks';

jest.useFakeTimers();

function openDevice({ store }: TestContext, serial: string) {
  return runAndFlush(() => {
    store.dispatch(api.endpoints.listChannels.initiate({ serial }));
    store.dispatch(fetchFirstPage({ source: 'events', serial }));
  });
}

function readRows({ adapters }: TestContext, keyPrefix = '') {
  return adapters.database.selectRows('SELECT key, value FROM cache_entries WHERE key GLOB ?', [
    `${keyPrefix}*`,
  ]);
}

async function restartOffline({ server, adapters }: TestContext) {
  await stopTestApp();
  await server.setReachable(false);
  const { store } = await startTestStore({ server, adapters: { database: adapters.database } });
  return store.getState();
}

describe('restoring', () => {
  it('keeps the user signed in without a network', async () => {
    const context = await startTestStore();

    expect(selectCurrentUser(await restartOffline(context))).toEqual(context.server.user);
  });

  it('yields the state at the last heartbeat', async () => {
    const context = await startTestStore();
    await context.server.emit('state', createDeviceState({ inputs: 9 }));
    await context.server.sendHeartbeat();

    expect(selectDevice(await restartOffline(context), SERIAL)?.inputs).toBe(9);
  });

  it('yields the channels of a device that was never opened', async () => {
    const context = await startTestStore();

    expect(selectChannels(await restartOffline(context), SERIAL)).toEqual(context.server.channels);
  });

  it('works again after a launch that never connected', async () => {
    const context = await startTestStore();
    await restartOffline(context);

    expect(selectDevices(await restartOffline(context))).toEqual(context.server.devices);
  });

  it.each([
    ['malformed JSON', "value = '[{'"],
    ['a field of the wrong type', "value = json_set(value, '$[0].inputs', 'five')"],
    ['a missing field', "value = json_remove(value, '$[0].inputAlarms')"],
    ['another cache version', 'version = version + 1'],
  ])('ignores an entry with %s', async (_description, assignment) => {
    const context = await startTestStore();

    await context.adapters.database.executeScript(
      `UPDATE cache_entries SET ${assignment} WHERE key = 'devices'`,
    );

    expect(selectDevices(await restartOffline(context))).toEqual([]);
  });

  it('goes live although the cache cannot be read', async () => {
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    const { database } = (await startTestStore()).adapters;
    const selectRows = (sql, parameters) =>
      sql.includes('cache_entries')
        ? Promise.reject(new Error('disk I/O error'))
        : database.selectRows(sql, parameters);

    const { store } = await startTestStore({ adapters: { database: { ...database, selectRows } } });
    consoleWarn.mockRestore();

    expect(selectIsLive(store.getState())).toBe(true);
  });
});

describe('erasing', () => {
  it('leaves nothing after sign-out', async () => {
    const context = await startTestStore();
    await openDevice(context, SERIAL);

    await runAndFlush(() => context.store.dispatch(signOut()));

    expect(await readRows(context)).toEqual([]);
    expect(context.adapters.fileSharer.deleteDownloads).toHaveBeenCalled();
  });

  it('leaves nothing of a device after its access is lost', async () => {
    const otherDevice = createDevice({ serial: 'OTHER' });
    const server = new FakeServer({
      devices: [createDevice(), otherDevice],
      events: [createEvent({ severity: 'info' })],
    });
    const context = await startTestStore({ server });
    await openDevice(context, SERIAL);
    await context.store.dispatch(fetchFirstPage({ source: 'alarms' }));

    server.devices = [otherDevice];
    await server.emit('device.updated', { serial: SERIAL });

    const cachedText = JSON.stringify(await readRows(context));
    expect(cachedText).toContain('OTHER');
    expect(cachedText).not.toContain(SERIAL);
  });

  it('does not store channels that arrive after access is lost', async () => {
    const context = await startTestStore();
    const { server, store } = context;
    const deliverChannels = server.delayResponses('GET /devices/:serial/channels');
    await runAndFlush(() =>
      store.dispatch(
        api.endpoints.listChannels.initiate({ serial: SERIAL }, { forceRefetch: true }),
      ),
    );
    server.devices = [];
    await server.emit('device.updated', { serial: SERIAL });

    await runAndFlush(deliverChannels);

    expect(await readRows(context, 'channels:')).toEqual([]);
  });
});

describe('bounds', () => {
  it('limit the number of dashboards and event lists', async () => {
    const server = new FakeServer({ devices: createDevices(MAX_CACHED_DASHBOARD_COUNT + 1) });
    const context = await startTestStore({ server });

    for (const { serial } of server.devices) {
      await openDevice(context, serial);
    }

    expect(await readRows(context, 'channels:')).toHaveLength(MAX_CACHED_DASHBOARD_COUNT);
    expect(await readRows(context, 'events:')).toHaveLength(MAX_DEVICE_LIST_COUNT);
  });

  it('limit the length of an event list', async () => {
    const context = await startTestStore({ server: new FakeServer({ events: createEvents(120) }) });
    await openDevice(context, SERIAL);
    await context.store.dispatch(fetchNextPage({ source: 'events', serial: SERIAL }));
    await context.store.dispatch(fetchNextPage({ source: 'events', serial: SERIAL }));

    const { eventLists } = await restartOffline(context);

    expect(eventLists[0].window).toMatchObject({
      events: context.server.events.slice(0, MAX_CACHED_EVENT_COUNT),
      hasMore: true,
    });
  });
});
