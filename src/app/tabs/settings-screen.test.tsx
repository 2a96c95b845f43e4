import { fireEvent, screen } from '@testing-library/react-native';

import { createTestAlarmAdapters } from '@/testing/alarm-adapters';
import { createPushMessage } from '@/testing/alarm-factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { pressButton } from '@/testing/interactions';
import { renderWithStore } from '@/testing/render-with-store';

import { SettingsScreen } from './settings-screen';

jest.useFakeTimers();

let server, adapters;

beforeEach(() => {
  server = new FakeServer();
  adapters = createTestAlarmAdapters();
});

function renderSettings() {
  return renderWithStore(<SettingsScreen />, { server, adapters });
}

describe('notifications', () => {
  it('shows the permission as on, without a banner', async () => {
    await renderSettings();

    expect(screen.getByRole('button', { name: /^Notifications/ })).toHaveTextContent(/On/);
    expect(screen.queryByText(/push notifications/i)).toBeNull();
  });

  it('opens the system settings from the banner when the permission is denied', async () => {
    adapters.notificationCenter.permission = 'denied';
    await renderSettings();

    await pressButton('Open settings');

    expect(adapters.systemSettings.open).toHaveBeenCalled();
    expect(screen.getByText('Push notifications are off')).toBeOnTheScreen();
  });

  it('removes the banner on return from the system settings', async () => {
    adapters.notificationCenter.permission = 'denied';
    const { appLifecycle } = (await renderSettings()).adapters;
    await appLifecycle.setForeground(false);
    adapters.notificationCenter.permission = 'granted';

    await appLifecycle.setForeground(true);

    expect(screen.queryByText('Push notifications are off')).toBeNull();
  });

  it('uses the system prompt while it can still be shown', async () => {
    adapters.notificationCenter.permission = 'requestable';
    await renderSettings();

    await pressButton('Turn on');

    expect(adapters.systemSettings.open).not.toHaveBeenCalled();
    expect(server.getRequests('PUT /me/push-token')).toHaveLength(1);
  });

  it('shows a refused registration until a retry succeeds', async () => {
    adapters.pushGateway.register.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    await renderSettings();
    expect(screen.getByText(/couldn’t register/)).toBeOnTheScreen();

    adapters.pushGateway.register.mockResolvedValue();
    await pressButton('Retry');

    expect(screen.queryByText(/couldn’t register/)).toBeNull();
  });

  it('says so when the server has no push server', async () => {
    server.handle('GET /me/push-status', () => ({
      isPushServerConfigured: false,
      hasPushToken: true,
    }));

    await renderSettings();

    expect(screen.getByText('This server sends alarms by email')).toBeOnTheScreen();
  });

  it('turns the sound off', async () => {
    await renderSettings();

    await runAndFlush(() => fireEvent(screen.getByLabelText('Alarm sound'), 'valueChange', false));

    expect(screen.getByText('Alarms arrive silently')).toBeOnTheScreen();
  });
});

describe('test alarm', () => {
  async function sendTestAlarm(transport, state) {
    const delivery = { deliveryId: 'delivery-1', transport };
    server.handle('POST /me/test-alarms', () => ({ ...delivery, state: 'pending' }));
    server.handle('GET /me/test-alarms/:deliveryId', () => ({ ...delivery, state }));
    await renderSettings();
    await pressButton(/Send test alarm/);
  }

  it.each([
    ['push', 'sent', /hasn’t arrived/],
    ['email', 'sent', /Sent by email to mina@example.com/],
    ['push', 'failed', /couldn’t be delivered/],
    ['push', 'pending', /No delivery was confirmed/],
  ])('reports a delivery by %s that ends as %s', async (transport, state, expectedText) => {
    await sendTestAlarm(transport, state);

    await advanceTime(20_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('sounds and reports the arrival of the push', async () => {
    await sendTestAlarm('push', 'sent');

    const message = createPushMessage({ kind: 'test', eventId: null, serial: null });
    await runAndFlush(() => adapters.pushGateway.deliverMessage(message));
    await advanceTime(1000);

    expect(screen.getByText('It arrived on this phone')).toBeOnTheScreen();
    expect(adapters.alarmAudio.isPlaying).toBe(true);
  });

  it('shows why the server refused', async () => {
    server.handle('POST /me/test-alarms', () =>
      Promise.reject(createApiError(429, 'tooManyRequests', 'Wait a minute')),
    );
    await renderSettings();

    await pressButton(/Send test alarm/);

    expect(screen.getByText('Wait a minute')).toBeOnTheScreen();
  });

  it('is disabled while the phone is offline', async () => {
    await renderSettings();

    await server.setReachable(false);

    expect(screen.getByRole('button', { name: /Send test alarm/ })).toBeDisabled();
  });
});

it('signs out only after a confirmation', async () => {
  await renderSettings();

  await pressButton('Sign out');
  expect(server.getRequests('POST /auth/signout')).toHaveLength(0);

  await pressButton('Sign out');
  expect(server.getRequests('POST /auth/signout')).toHaveLength(1);
});
