import { screen } from '@testing-library/react-native';

import { createDevice, SERIAL, USER_ID } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { enterText, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

const PREVIEW_ROUTE = 'GET /me/deletion-preview';
const LEAVE_ROUTE = 'DELETE /devices/:serial/members/:userId';

function renderAccount(device = createDevice()) {
  const server = new FakeServer({ devices: [device] });
  server.handle(PREVIEW_ROUTE, () => ({ solelyOwnedDevices: [device] }));
  server.handle('DELETE /me', () => undefined);
  server.handle(LEAVE_ROUTE, () => undefined);
  return renderApp({ server, route: { name: 'Account' } });
}

it('changes the display name', async () => {
  await renderAccount();
  await pressButton('Change your name');
  await enterText('Display name', 'Night shift');

  await pressButton('Save');

  expect(screen.getByText('Night shift')).toBeOnTheScreen();
});

it('lets a viewer leave a device', async () => {
  const { server } = await renderAccount(createDevice({ assignedRole: 'viewer' }));
  await pressButton('Leave Pump station 2');

  await pressButton('Leave device');

  expect(server.getRequests(LEAVE_ROUTE)[0].params).toEqual({ serial: SERIAL, userId: USER_ID });
  expect(screen.queryByText('Pump station 2')).toBeNull();
});

it('names the solely owned devices before the account is deleted', async () => {
  const { server } = await renderAccount();

  await pressButton('Delete account');

  expect(screen.getByText(/only owner of this device. It will be removed/)).toBeOnTheScreen();
  expect(screen.getByText('Pump station 2')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /me')).toEqual([]);
});

it('offers no deletion when its consequences cannot be loaded', async () => {
  const { server } = await renderAccount();
  server.handle(PREVIEW_ROUTE, () => Promise.reject(createApiError(500, 'internalError', '')));

  await pressButton('Delete account');

  expect(screen.queryByText('Delete your account?')).toBeNull();
  expect(screen.getByText(/The server has a problem/)).toBeOnTheScreen();
});

it('offers the deletion once a second attempt has loaded its consequences', async () => {
  const { server } = await renderAccount();
  server.handle(PREVIEW_ROUTE, () => Promise.reject(createApiError(500, 'internalError', '')));
  await pressButton('Delete account');
  server.handle(PREVIEW_ROUTE, () => ({ solelyOwnedDevices: [] }));

  await pressButton('Delete account');

  expect(screen.getByText(/none will be removed/)).toBeOnTheScreen();
});

it('returns to sign-in after the deletion', async () => {
  const { navigation } = await renderAccount();
  await pressButton('Delete account');

  await pressButton('Delete account');

  expect(navigation.getCurrentRoute().name).toBe('SignIn');
  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
});
