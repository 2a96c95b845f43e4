import { screen } from '@testing-library/react-native';

import { createDevice } from '@/testing/factories';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { renderApp } from '@/testing/render-app';
import { renderDashboard, renderOutputs } from '@/testing/render-dashboard';
import { stopTestApp } from '@/testing/store';

jest.useFakeTimers();

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 8, 14, 32)));

describe('after the connection is lost', () => {
  it('marks the states as last known', async () => {
    const { server } = await renderDashboard();

    await server.setReachable(false);

    expect(
      screen.getByRole('button', { name: 'Door – Closed, last known state' }),
    ).toBeOnTheScreen();
  });

  it('disables every switch', async () => {
    const { server } = await renderOutputs();

    await server.setReachable(false);

    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(16);
  });

  it('dates the data by the last heartbeat', async () => {
    const { server } = await renderDashboard();
    await advanceTime(115_000);
    await server.sendHeartbeat();
    await advanceTime(13_000);

    await server.setReachable(false);

    expect(screen.getByText('Last synced 14:33')).toBeOnTheScreen();
  });

  it('adds the date to "Last synced" when the app resumes on a later day', async () => {
    const { server, adapters } = await renderDashboard();
    await server.setReachable(false);
    await adapters.appLifecycle.setForeground(false);
    jest.setSystemTime(new Date(2027, 0, 9, 14, 35));

    await adapters.appLifecycle.setForeground(true);

    expect(screen.getByText('Last synced 8 Jan 14:32')).toBeOnTheScreen();
  });

  it('does not claim that the device is offline', async () => {
    const { server } = await renderDashboard();
    await server.setReachable(false);

    await advanceTime(120_000);

    expect(screen.queryByText(/^Device offline/)).toBeNull();
  });

  it('shows a missed change once it is back', async () => {
    const { server } = await renderDashboard();
    await server.setReachable(false);
    server.devices = [createDevice({ inputs: 0b100 })];

    await server.setReachable(true);

    expect(screen.getByRole('button', { name: 'Door – Open' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Last synced/)).toBeNull();
  });
});

it('stays grey after a resume until the devices have been refetched', async () => {
  const { server, adapters } = await renderDashboard();
  await adapters.appLifecycle.setForeground(false);
  server.devices = [createDevice({ inputs: 0b100 })];
  const deliverDevices = server.delayResponses('GET /devices');

  await adapters.appLifecycle.setForeground(true);
  expect(screen.getByRole('button', { name: 'Door – Closed, last known state' })).toBeOnTheScreen();
  await runAndFlush(deliverDevices);

  expect(screen.getByRole('button', { name: 'Door – Open' })).toBeOnTheScreen();
});

describe('after a cold start', () => {
  async function populateCache() {
    const context = await renderDashboard();
    await stopTestApp();
    return context;
  }

  it('shows the cached dashboard in airplane mode', async () => {
    const { server, adapters } = await populateCache();
    await server.setReachable(false);
    jest.setSystemTime(new Date(2027, 0, 9, 8, 0));

    await renderDashboard(server, { database: adapters.database });

    expect(
      screen.getByRole('button', { name: 'Door – Closed, last known state' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Last synced 8 Jan 14:32')).toBeOnTheScreen();
  });

  it('shows the cached device list before any response', async () => {
    const { server, adapters } = await populateCache();
    server.delayResponses('GET /devices');
    server.delayResponses('GET /me');

    await renderApp({ server, adapters: { database: adapters.database } });

    expect(screen.getByRole('button', { name: /^Pump station 2, Not live/ })).toBeOnTheScreen();
  });
});
