import { fireEvent, screen } from '@testing-library/react-native';

import { COMMAND_TIMEOUT_MS } from '@/store/commands/thunks';
import { OFFLINE_AFTER_MS } from '@/store/devices/thunks';
import { createAlarm } from '@/testing/alarm-factories';
import { createDevice, createDevices, createDeviceState, SERIAL } from '@/testing/factories';
import { FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { enterText, openTab, setSwitch } from '@/testing/interactions';
import { finishPush, startSwipeBack } from '@/testing/native-stack';
import { renderApp } from '@/testing/render-app';
import { renderDashboard, renderOutputs } from '@/testing/render-dashboard';
import { stopTestApp } from '@/testing/store';

jest.useFakeTimers();
jest.mock('@/components/haptics');

const DOOR_OPEN = 0b100;

async function coverScreen(context: Awaited<ReturnType<typeof renderApp>>) {
  await runAndFlush(() => context.navigation.navigate('Account'));
  await finishPush();
  return context;
}

describe('a screen that becomes visible again', () => {
  it('shows a report that arrived while it was covered', async () => {
    const { server, navigation } = await coverScreen(await renderDashboard());
    await server.emit('state', createDeviceState({ inputs: DOOR_OPEN }));

    await runAndFlush(navigation.goBack);

    expect(screen.getByRole('button', { name: 'Door – Open' })).toBeOnTheScreen();
  });

  it('shows that the device has gone offline', async () => {
    await renderApp();
    await openTab('Settings');
    await advanceTime(OFFLINE_AFTER_MS);

    await openTab('Devices');

    expect(screen.getByText('1 offline')).toBeOnTheScreen();
  });

  it('lists the alarms of a joined device, although another device was removed', async () => {
    const { server } = await renderApp();
    await openTab('Alarms');
    await openTab('Settings');
    server.devices = [createDevice({ serial: 'JOINED' })];
    server.events = [createAlarm({ deviceId: 'JOINED' })];
    await server.emit('device.updated', { serial: 'JOINED' });
    await server.emit('device.updated', { serial: SERIAL });

    await openTab('Alarms');

    expect(screen.getByTestId('alarm-row')).toBeOnTheScreen();
  });

  it('lists the alarms of a device that was left and joined again', async () => {
    const { server } = await renderApp({ server: new FakeServer({ events: [createAlarm()] }) });
    await openTab('Alarms');
    await openTab('Settings');
    for (const devices of [[], [createDevice()]]) {
      server.devices = devices;
      await server.emit('device.updated', { serial: SERIAL });
    }

    await openTab('Alarms');

    expect(screen.getByTestId('alarm-row')).toBeOnTheScreen();
  });

  it('keeps typed text', async () => {
    const context = await renderApp({ route: { name: 'AddDevice' } });
    await enterText('Device name', 'North pump');
    await coverScreen(context);

    await runAndFlush(context.navigation.goBack);

    expect(screen.getByDisplayValue('North pump')).toBeOnTheScreen();
  });

  it('keeps its scroll position', async () => {
    const context = await renderApp({ server: new FakeServer({ devices: createDevices(200) }) });
    await runAndFlush(() =>
      fireEvent.scroll(screen.getByText('Site 0'), {
        nativeEvent: { contentOffset: { x: 0, y: 10_000 } },
      }),
    );
    await coverScreen(context);

    await runAndFlush(context.navigation.goBack);

    expect(screen.getByText('Site 101')).toBeOnTheScreen();
  });
});

// The lower screen stays hidden from screen readers until the swipe ends.
describe('during a swipe back, the lower screen', () => {
  function queryLowerRow(label: string | RegExp) {
    return screen.queryByLabelText(label, { includeHiddenElements: true });
  }

  it('shows a report that arrived while it was covered', async () => {
    const { server } = await coverScreen(await renderDashboard());
    await server.emit('state', createDeviceState({ inputs: DOOR_OPEN }));

    await startSwipeBack();

    expect(queryLowerRow('Door – Open')).toBeOnTheScreen();
  });

  it('follows new reports', async () => {
    const { server } = await coverScreen(await renderDashboard());
    await startSwipeBack();

    await server.emit('state', createDeviceState({ inputs: DOOR_OPEN }));

    expect(queryLowerRow('Door – Open')).toBeOnTheScreen();
  });

  it('is already grey at the start if the connection has been lost', async () => {
    const { server } = await coverScreen(await renderApp());

    await server.setReachable(false);

    expect(queryLowerRow(/^Pump station 2, Not live/)).toBeOnTheScreen();
  });

  it('is already grey at the start if the device has gone offline', async () => {
    const { server } = await coverScreen(await renderApp());

    await server.emit('presence', createDeviceState({ online: false }));

    expect(queryLowerRow(/^Pump station 2, .*offline since/)).toBeOnTheScreen();
  });
});

describe('while a screen is covered', () => {
  it('an alarm shows its banner and sounds', async () => {
    const { server, adapters } = await coverScreen(await renderDashboard());

    await server.emit('alarm', createAlarm());

    expect(screen.getByTestId('alarm-banner')).toBeOnTheScreen();
    expect(adapters.alarmAudio.isPlaying).toBe(true);
  });

  it('the Alarms tab badge counts a new alarm', async () => {
    const { server } = await coverScreen(await renderApp());

    server.devices = [createDevice({ activeAlarmCount: 1 })];
    await server.emit('device.updated', { serial: SERIAL });

    expect(screen.getByLabelText('Alarms, 1', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('its command times out with a toast', async () => {
    const context = await renderOutputs();
    await setSwitch('Yard light', true);
    await coverScreen(context);

    await advanceTime(COMMAND_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/No response from device.*Yard light/);
  });

  it('reports are saved to the cache', async () => {
    const { server, adapters } = await coverScreen(await renderDashboard());
    await server.emit('state', createDeviceState({ inputs: DOOR_OPEN }));
    await server.sendHeartbeat();

    await stopTestApp();
    await server.setReachable(false);
    await renderDashboard(server, { database: adapters.database });

    expect(screen.getByRole('button', { name: /^Door – Open/ })).toBeOnTheScreen();
  });
});
