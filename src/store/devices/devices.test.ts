import {
  createCommand,
  createDevice,
  createDevices,
  createDeviceState,
  SERIAL,
} from '@/testing/factories';
import { FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { startTestStore } from '@/testing/store';

import { selectListedSerials } from './list-selectors';
import { selectDevice } from './selectors';
import { refreshDevices } from './thunks';

jest.useFakeTimers();

describe('a slow device list', () => {
  async function startSlowRefresh() {
    const { store, server } = await startTestStore();
    const deliverDevices = server.delayResponses('GET /devices');
    await runAndFlush(() => store.dispatch(refreshDevices()));
    await advanceTime(100);
    return { store, server, finishRefresh: () => runAndFlush(deliverDevices) };
  }

  it('does not overwrite a newer report', async () => {
    const { store, server, finishRefresh } = await startSlowRefresh();
    await server.emit('state', createDeviceState({ inputs: 5 }));

    await finishRefresh();

    expect(selectDevice(store.getState(), SERIAL)?.inputs).toBe(5);
  });

  it('does not bring an offline device back online', async () => {
    const { store, server, finishRefresh } = await startSlowRefresh();
    await server.emit(
      'presence',
      createDeviceState({ stateVersion: server.devices[0].stateVersion, online: false }),
    );

    await finishRefresh();

    expect(selectDevice(store.getState(), SERIAL)?.online).toBe(false);
  });

  it('does not overwrite a newer alarm count', async () => {
    const { store, server, finishRefresh } = await startSlowRefresh();
    server.devices = [createDevice({ activeAlarmCount: 1 })];
    await server.emit('device.updated', { serial: SERIAL });

    await finishRefresh();

    expect(selectDevice(store.getState(), SERIAL)?.activeAlarmCount).toBe(1);
  });

  it('does not remove a device that was added meanwhile', async () => {
    const { store, server, finishRefresh } = await startSlowRefresh();
    server.devices.push(createDevice({ serial: 'NEW' }));
    await server.emit('device.updated', { serial: 'NEW' });

    await finishRefresh();

    expect(selectDevice(store.getState(), 'NEW')).toBeDefined();
  });

  it('does not restore a device that was removed meanwhile', async () => {
    const { store, server, finishRefresh } = await startSlowRefresh();
    server.devices = [];
    await server.emit('device.updated', { serial: SERIAL });

    await finishRefresh();

    expect(selectDevice(store.getState(), SERIAL)).toBeUndefined();
  });
});

it('answers a burst of device.updated with one request after the running one', async () => {
  const { store, server } = await startTestStore();
  const deliverDevice = server.delayResponses('GET /devices/:serial');

  for (const name of ['First', 'Second', 'Third', 'Fourth']) {
    server.devices = [createDevice({ name })];
    await server.emit('device.updated', { serial: SERIAL });
  }
  await runAndFlush(deliverDevice);

  expect(server.getRequests('GET /devices/:serial')).toHaveLength(2);
  expect(selectDevice(store.getState(), SERIAL)?.name).toBe('Fourth');
});

it('accepts a lower stateVersion after a reconnect', async () => {
  const { store, server } = await startTestStore();
  await server.setReachable(false);
  server.devices = [createDevice({ stateVersion: 0, inputs: 3 })];

  await server.setReachable(true);

  expect(selectDevice(store.getState(), SERIAL)?.inputs).toBe(3);
});

it('removes a device that the user lost while offline', async () => {
  const { store, server } = await startTestStore();
  await server.setReachable(false);
  server.devices = [];

  await server.setReachable(true);

  expect(selectDevice(store.getState(), SERIAL)).toBeUndefined();
});

it.each(['acked', 'timeout'] as const)(
  'takes the last operator from a confirmed command in state %s',
  async (state) => {
    const { store, server } = await startTestStore();

    await server.emit(
      'command.update',
      createCommand({ state, userName: 'Night shift', ackAt: new Date().toISOString() }),
    );

    expect(selectDevice(store.getState(), SERIAL)?.lastOperator?.userName).toBe('Night shift');
  },
);

describe('the order of the list', () => {
  it('is not computed again for an input change', async () => {
    const { store, server } = await startTestStore();
    const serials = selectListedSerials(store.getState(), '');

    await server.emit('state', createDeviceState({ inputs: 1 }));

    expect(selectListedSerials(store.getState(), '')).toBe(serials);
  });

  it('changes when a device goes offline', async () => {
    const server = new FakeServer({ devices: createDevices(2) });
    const [firstSerial, secondSerial] = server.devices.map(({ serial }) => serial);
    const { store } = await startTestStore({ server });

    await server.emit('presence', createDeviceState({ serial: secondSerial, online: false }));

    expect(selectListedSerials(store.getState(), '')).toEqual([secondSerial, firstSerial]);
  });
});
