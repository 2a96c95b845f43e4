import { screen } from '@testing-library/react-native';

import { createDevice, SERIAL } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { advanceTime } from '@/testing/flush';
import { enterText, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

const REQUEST_ROUTE = 'POST /devices/:serial/net-config';
const POLL_ROUTE = 'GET /devices/:serial/net-config';

async function renderSetup(device = createDevice()) {
  const server = new FakeServer({ devices: [device] });
  const netConfig = { state: 'pending', ...device.pendingNetConfig };
  server.handle(REQUEST_ROUTE, ({ body: { ssid } }) =>
    Object.assign(netConfig, { ssid, state: 'pending', requestedAt: new Date().toISOString() }),
  );
  server.handle(POLL_ROUTE, () => netConfig);
  const params = { serial: SERIAL, isNewDevice: true };
  return { netConfig, ...(await renderApp({ server, route: { name: 'WirelessSetup', params } })) };
}

async function sendWifiDetails(password = ' Pass word ') {
  await pressButton('Continue');
  await enterText('Network name (SSID)', ' Plant 2 ');
  await enterText('Password', password);
  await pressButton('Send to device');
}

async function advanceWithHeartbeats(server, durationSec) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 5) {
    await advanceTime(5000);
    await server.sendHeartbeat();
  }
}

it('sends the SSID and the password exactly as typed', async () => {
  const { server } = await renderSetup();

  await sendWifiDetails();

  expect(server.getRequests(REQUEST_ROUTE)[0].body).toEqual({
    netType: 'wifi',
    ssid: ' Plant 2 ',
    password: ' Pass word ',
  });
});

it('accepts a modem without a password', async () => {
  const { server } = await renderSetup();
  await pressControl('radio', /Carrier data modem/);
  await pressButton('Continue');
  await enterText('Access point name (APN)', 'internet');

  await pressButton('Send to device');

  expect(server.getRequests(REQUEST_ROUTE)[0].body).toEqual({
    netType: 'modem',
    ssid: 'internet',
    password: '',
  });
});

it.each([7, 64])('refuses a Wi-Fi password of %d characters', async (length) => {
  await renderSetup();

  await sendWifiDetails('x'.repeat(length));

  expect(screen.getByText('A Wi-Fi password has 8 to 63 characters')).toBeOnTheScreen();
});

it('counts the SSID limit in bytes', async () => {
  await renderSetup();
  await pressButton('Continue');
  await enterText('Network name (SSID)', '망'.repeat(11));

  await pressButton('Send to device');

  expect(screen.getByText('This is too long for a Wi-Fi network name')).toBeOnTheScreen();
});

it('keeps the input when the request fails', async () => {
  const { server } = await renderSetup();
  server.handle(REQUEST_ROUTE, () => Promise.reject(createApiError(500, 'internalError', '')));

  await sendWifiDetails();

  expect(screen.getByText(/The server has a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password').props.value).toBe(' Pass word ');
});

it('counts down while it waits for the device', async () => {
  const { server } = await renderSetup();
  await sendWifiDetails();

  await advanceWithHeartbeats(server, 30);

  expect(screen.getByText('Waiting for device…')).toBeOnTheScreen();
  expect(screen.getByText('Up to 90 s left')).toBeOnTheScreen();
});

it('confirms when a poll says that the device has reported the new network', async () => {
  const { netConfig } = await renderSetup();
  await sendWifiDetails();
  netConfig.state = 'confirmed';

  await advanceTime(3000);

  expect(screen.getByText('Device connected')).toBeOnTheScreen();
});

it('stops polling after 120 s', async () => {
  const { server } = await renderSetup();
  await sendWifiDetails();
  await advanceWithHeartbeats(server, 125);
  const pollCount = server.getRequests(POLL_ROUTE).length;

  await advanceWithHeartbeats(server, 10);

  expect(screen.getByText(/old settings are still in place/)).toBeOnTheScreen();
  expect(server.getRequests(POLL_ROUTE)).toHaveLength(pollCount);
});

it('sends the same settings again on Retry', async () => {
  const { server, netConfig } = await renderSetup();
  await sendWifiDetails();
  netConfig.state = 'timeout';
  await advanceTime(3000);

  await pressButton('Retry');

  const [firstRequest, secondRequest] = server.getRequests(REQUEST_ROUTE);
  expect(secondRequest).toEqual(firstRequest);
  expect(screen.getByText('Up to 120 s left')).toBeOnTheScreen();
});

it('claims no timeout while the phone is offline', async () => {
  const { server } = await renderSetup();
  await sendWifiDetails();
  await server.setReachable(false);

  await advanceTime(125_000);

  expect(screen.getByText('Result not known yet')).toBeOnTheScreen();
});

it('resumes a pending change', async () => {
  const requestedAt = new Date(Date.now() - 20_000).toISOString();

  await renderSetup(createDevice({ pendingNetConfig: { ssid: 'Plant 2', requestedAt } }));

  expect(screen.getByText('Up to 100 s left')).toBeOnTheScreen();
});

it('opens the dashboard of a new device on Skip', async () => {
  const { navigation } = await renderSetup();

  await pressButton('Skip');

  expect(navigation.getCurrentRoute().name).toBe('DeviceDashboard');
});
