import { fireEvent, screen, within } from '@testing-library/react-native';

import { playHaptic } from '@/components/haptics';
import { INFO_BANNER_TIMEOUT_MS } from '@/hooks/use-alarm-banner';
import { createTestAlarmAdapters } from '@/testing/alarm-adapters';
import { createAlarm, createPushMessage } from '@/testing/alarm-factories';
import { createDevice, SERIAL } from '@/testing/factories';
import { FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { setSwitch } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';
import { createSiteServer, renderOutputs } from '@/testing/render-dashboard';

import { ACKNOWLEDGE_DELAY_MS } from './alarm-banner';

jest.mock('@/components/haptics');
jest.useFakeTimers();

const alarm = createAlarm({ id: 'alarm-1' });
const info = createAlarm({ severity: 'info', sound: false, label: 'Defrost' });
const ALARM_ROUTE = { name: 'DeviceAlarms', params: { serial: SERIAL, eventId: alarm.id } };

function queryBanner() {
  return screen.queryByTestId('alarm-banner');
}

function pressBannerButton(name) {
  return runAndFlush(() => fireEvent.press(within(queryBanner()).getByRole('button', { name })));
}

async function renderWithAlarm(server = new FakeServer()) {
  const context = await renderApp({ server });
  server.events = [alarm];
  await server.emit('alarm', alarm);
  return context;
}

describe('banner', () => {
  it('names the alarm and its device, with one haptic', async () => {
    await renderWithAlarm();

    expect(queryBanner()).toHaveTextContent(/Door – Open.*Pump station 2/);
    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  it('closes on Dismiss without acknowledging', async () => {
    const { server } = await renderWithAlarm();
    server.handle('POST /events/:eventId/ack', () => alarm);

    await pressBannerButton('Dismiss');

    expect(queryBanner()).toBeNull();
    expect(server.getRequests('POST /events/:eventId/ack')).toEqual([]);
  });

  it('closes and falls silent on Acknowledge', async () => {
    const { server, adapters } = await renderWithAlarm();
    server.handle('POST /events/:eventId/ack', () => ({ ...alarm, ackAt: alarm.at }));
    await advanceTime(ACKNOWLEDGE_DELAY_MS);

    await pressBannerButton('Acknowledge');

    expect(queryBanner()).toBeNull();
    expect(adapters.alarmAudio.isPlaying).toBe(false);
  });

  it('disables Acknowledge at the moment when another alarm takes over', async () => {
    const { server } = await renderWithAlarm();
    await advanceTime(ACKNOWLEDGE_DELAY_MS);

    await server.emit('alarm', createAlarm());

    expect(within(queryBanner()).getByRole('button', { name: 'Acknowledge' })).toBeDisabled();
  });

  it('offers a viewer no Acknowledge', async () => {
    await renderWithAlarm(new FakeServer({ devices: [createDevice({ assignedRole: 'viewer' })] }));

    expect(queryBanner()).not.toHaveTextContent(/Acknowledge/);
  });

  it('opens and highlights the alarm on a tap', async () => {
    const { navigation } = await renderWithAlarm();

    await pressBannerButton(/Door – Open/);

    expect(navigation.getCurrentRoute()).toMatchObject(ALARM_ROUTE);
    expect(screen.getByTestId('alarm-highlight')).toBeOnTheScreen();
  });

  it('keeps an alarm in front of newer information', async () => {
    const { server } = await renderWithAlarm();

    await server.emit('alarm', info);
    await advanceTime(INFO_BANNER_TIMEOUT_MS);

    expect(queryBanner()).toHaveTextContent(/Door – Open.*\+1 more/);
  });

  it('closes by itself for information', async () => {
    const { server } = await renderApp();
    await server.emit('alarm', info);
    expect(queryBanner()).toHaveTextContent(/Defrost/);

    await advanceTime(INFO_BANNER_TIMEOUT_MS);

    expect(queryBanner()).toBeNull();
  });
});

describe('tapped notification', () => {
  it('opens its alarm while the app runs', async () => {
    const { adapters, navigation } = await renderApp();

    await runAndFlush(() => adapters.notificationCenter.tapMessage(createPushMessage()));

    expect(navigation.getCurrentRoute()).toMatchObject(ALARM_ROUTE);
  });

  it('opens its alarm from a cold start', async () => {
    const adapters = createTestAlarmAdapters();
    adapters.notificationCenter.launchMessage = createPushMessage();

    const { navigation } = await renderApp({ adapters });

    expect(navigation.getCurrentRoute()).toMatchObject(ALARM_ROUTE);
  });

  it('opens the dashboard for "Device back online"', async () => {
    const { adapters, navigation } = await renderApp();

    await runAndFlush(() =>
      adapters.notificationCenter.tapMessage(createPushMessage({ kind: 'online' })),
    );

    expect(navigation.getCurrentRoute().name).toBe('DeviceDashboard');
  });

  it('does not carry an open confirmation over to the dashboard of another device', async () => {
    const server = createSiteServer();
    server.devices.push(createDevice({ serial: 'GATE00000001' }));
    const { adapters } = await renderOutputs(server);
    await setSwitch('Pump', true);
    expect(screen.getByText('Switch Pump to Running?')).toBeOnTheScreen();
    const message = createPushMessage({ kind: 'online', serial: 'GATE00000001' });

    await runAndFlush(() => adapters.notificationCenter.tapMessage(message));

    expect(screen.queryByText('Switch Pump to Running?')).toBeNull();
  });

  it('opens nothing for a device that the user cannot access', async () => {
    const { adapters, navigation } = await renderApp();

    await runAndFlush(() =>
      adapters.notificationCenter.tapMessage(createPushMessage({ serial: 'OTHER0000001' })),
    );

    expect(navigation.getCurrentRoute().name).toBe('Devices');
  });
});
