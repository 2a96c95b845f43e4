import { screen } from '@testing-library/react-native';

import { createDevice, SERIAL } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { enterText, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

function renderSettings(device = createDevice()) {
  const server = new FakeServer({ devices: [device] });
  server.handle('PATCH /devices/:serial', ({ body }) => ({ ...device, ...body }));
  server.handle('DELETE /devices/:serial', () => undefined);
  return renderApp({ server, route: { name: 'DeviceSettings', params: { serial: SERIAL } } });
}

async function enterNewName() {
  await pressButton(/^Name/);
  await enterText('Device name', 'North pump');
}

it.each([SERIAL, '1.4.0', 'Wi-Fi · Site network'])('shows the module detail %s', async (text) => {
  await renderSettings();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it.each([
  [/Channel editor/, 'ChannelEditor'],
  [/Alarm settings/, 'AlarmSettings'],
  [/Members/, 'Members'],
  [/Pairing/, 'Pairing'],
  [/Wireless setup/, 'WirelessSetup'],
])('links %s to its screen', async (entry, expectedRoute) => {
  const { navigation } = await renderSettings();

  await pressButton(entry);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: expectedRoute,
    params: { serial: SERIAL },
  });
});

it.each(['Wireless setup', 'Network'])('omits the %s row for a bridge', async (title) => {
  await renderSettings(createDevice({ supportsWirelessSetup: false }));

  expect(screen.queryByText(title)).toBeNull();
});

it('stays available to the owner of a network pair', async () => {
  await renderSettings(createDevice({ mode: 'netPair', effectiveRole: 'viewer' }));

  expect(screen.getByRole('button', { name: /Pairing/ })).toBeEnabled();
});

it('hides the settings when the owner is demoted', async () => {
  const { server } = await renderSettings();
  server.devices = [createDevice({ assignedRole: 'operator' })];

  await server.emit('device.updated', { serial: SERIAL });

  expect(await screen.findByText('Only owners can change this')).toBeOnTheScreen();
});

it('renames the device', async () => {
  await renderSettings();
  await enterNewName();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /North pump/ })).toBeOnTheScreen();
});

it('opens the rename sheet with the name that was last saved', async () => {
  await renderSettings();
  await enterNewName();
  await pressButton('Save');

  await pressButton(/^Name/);

  expect(screen.getByLabelText('Device name')).toHaveDisplayValue('North pump');
});

it('keeps the typed name when saving fails', async () => {
  const { server } = await renderSettings();
  server.handle('PATCH /devices/:serial', () =>
    Promise.reject(createApiError(500, 'internalError', '')),
  );
  await enterNewName();

  await pressButton('Save');

  expect(screen.getByText('Couldn’t rename the device')).toBeOnTheScreen();
  expect(screen.getByLabelText('Device name')).toHaveDisplayValue('North pump');
});

it('keeps the typed name when the user declines to discard it', async () => {
  await renderSettings();
  await enterNewName();
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Device name')).toHaveDisplayValue('North pump');
});

it('restores the stored name after a discard', async () => {
  await renderSettings();
  await enterNewName();
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton(/^Name/);

  expect(screen.getByLabelText('Device name')).toHaveDisplayValue('Pump station 2');
});

it('removes nothing before the confirmation', async () => {
  const { server } = await renderSettings();

  await pressButton('Remove device');

  expect(screen.getByText('Remove Pump station 2?')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /devices/:serial')).toEqual([]);
});

it('returns to the device list after the removal', async () => {
  await renderSettings();
  await pressButton('Remove device');

  await pressButton('Remove device');

  expect(screen.getByText('No devices yet — add one')).toBeOnTheScreen();
  expect(screen.getByText('Pump station 2 removed')).toBeOnTheScreen();
});

it.each([/^Name/, 'Remove device'])('disables %s while the phone is offline', async (name) => {
  const { server } = await renderSettings();

  await server.setReachable(false);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
