import { createCommand, SERIAL } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { startTestStore } from '@/testing/store';

import { getServerTime, selectIsLive, selectIsOffline } from './selectors';

jest.useFakeTimers();

function throwServerError() {
  throw createApiError(500, 'internalError', 'Internal error');
}

it('closes the socket in the background', async () => {
  const { server, adapters } = await startTestStore();

  await adapters.appLifecycle.setForeground(false);

  expect(server.isSocketOpen).toBe(false);
});

it('stays closed in the background when the network changes', async () => {
  const { server, adapters } = await startTestStore();
  await adapters.appLifecycle.setForeground(false);

  await adapters.networkMonitor.emitChange();

  expect(server.isSocketOpen).toBe(false);
});

it('stops being live at once when the network changes', async () => {
  const { store, server, adapters } = await startTestStore();
  server.delayResponses('GET /devices');

  await adapters.networkMonitor.emitChange();

  expect(selectIsLive(store.getState())).toBe(false);
});

it('is not made live by a response that arrives after the socket has closed', async () => {
  const server = new FakeServer();
  const deliverDevices = server.delayResponses('GET /devices');
  const { store } = await startTestStore({ server });

  await server.setReachable(false);
  await runAndFlush(deliverDevices);

  expect(selectIsLive(store.getState())).toBe(false);
});

it('does not wait for a request of the previous connection', async () => {
  const server = new FakeServer();
  server.delayResponses('GET /devices');
  const { store } = await startTestStore({ server });
  await server.setReachable(false);
  server.handle('GET /devices', () => server.devices);

  await server.setReachable(true);

  expect(selectIsLive(store.getState())).toBe(true);
});

it('counts as offline after 3 s of connecting', async () => {
  const server = new FakeServer();
  server.delayResponses('GET /devices');
  const { store } = await startTestStore({ server });

  await advanceTime(2999);
  expect(selectIsOffline(store.getState())).toBe(false);
  await advanceTime(1);

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('retries a failed sync after 1, 2 and 4 s', async () => {
  const server = new FakeServer();
  server.handle('GET /devices', throwServerError);
  await startTestStore({ server });

  await advanceTime(7000);

  expect(server.getRequests('GET /devices')).toHaveLength(4);
});

it('stops being live while an announced change cannot be fetched', async () => {
  const { store, server } = await startTestStore();
  server.handle('GET /devices', throwServerError);
  server.handle('GET /devices/:serial', throwServerError);

  await server.emit('device.updated', { serial: SERIAL });

  expect(selectIsLive(store.getState())).toBe(false);
});

it('ignores an event that it does not know', async () => {
  const { store, server } = await startTestStore();
  const previousState = store.getState();

  await server.emit('firmware.updated', {});

  expect(store.getState()).toBe(previousState);
});

describe('server clock', () => {
  it('is corrected by a command if `ready` was delayed in transit', async () => {
    const server = new FakeServer();
    server.clockOffsetMs = -9000;
    const { store } = await startTestStore({ server });

    await server.emit('command.update', createCommand());

    expect(getServerTime(store.getState())).toBe(Date.now());
  });

  it('is not set back by an old command', async () => {
    const { store, server } = await startTestStore();

    await server.emit('command.update', createCommand({ sentAt: '2020-01-01T00:00:00Z' }));

    expect(getServerTime(store.getState())).toBe(Date.now());
  });
});
