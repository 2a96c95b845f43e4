import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createDevice, SERIAL } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { enterText, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

const CLAIM_ROUTE = 'POST /devices/claim';

async function renderFilledForm() {
  const server = new FakeServer({ devices: [] });
  server.handle(CLAIM_ROUTE, () => createDevice());
  const context = await renderApp({ server, route: { name: 'AddDevice' } });
  await enterText('Serial number', 'pump-0000 0002');
  await enterText('Claim code', '１２３ 456');
  await enterText('Device name', ' North pump ');
  return context;
}

it('normalises letter case, separators and full-width digits', async () => {
  const { server } = await renderFilledForm();

  await pressButton('Add device');

  expect(server.getRequests(CLAIM_ROUTE)[0].body).toEqual({
    serial: SERIAL,
    claimCode: '123456',
    name: 'North pump',
  });
});

it('replaces itself with Wireless setup after a claim', async () => {
  const { navigation } = await renderFilledForm();

  await pressButton('Add device');

  expect(navigation.getRootState().routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'WirelessSetup', params: { serial: SERIAL, isNewDevice: true } },
  ]);
});

it('opens the dashboard of a device that has no wireless setup', async () => {
  const { server, navigation } = await renderFilledForm();
  server.devices = [createDevice({ supportsWirelessSetup: false })];
  server.handle(CLAIM_ROUTE, () => server.devices[0]);

  await pressButton('Add device');

  expect(navigation.getCurrentRoute().name).toBe('DeviceDashboard');
});

it.each([
  [422, 'codeMismatch', 'Code does not match'],
  [409, 'alreadyClaimed', 'Device already claimed'],
  [429, 'tooManyAttempts', 'Too many wrong codes. Try again in 1 hour.'],
])('shows the refusal %d %s and keeps the input', async (status, code, message) => {
  const { server } = await renderFilledForm();
  server.handle(CLAIM_ROUTE, () => Promise.reject(createApiError(status, code, message)));

  await pressButton('Add device');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('pump-0000 0002');
});

it('spends no guess on a serial of the wrong length', async () => {
  const { server } = await renderFilledForm();
  await enterText('Serial number', 'PUMP2');

  await pressButton('Add device');

  expect(screen.getByText('Enter the 12 letters and digits from the label')).toBeOnTheScreen();
  expect(server.getRequests(CLAIM_ROUTE)).toEqual([]);
});

it('moves the focus to the next field on the return key', async () => {
  await renderFilledForm();

  fireEvent(screen.getByLabelText('Serial number'), 'submitEditing');
  await advanceTime(0);

  const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe('Claim code');
});

it('ignores the return key while the claim is being sent', async () => {
  const { server } = await renderFilledForm();
  server.delayResponses(CLAIM_ROUTE);
  await pressButton('Add device');

  await runAndFlush(() => fireEvent(screen.getByLabelText('Device name'), 'submitEditing'));

  expect(server.getRequests(CLAIM_ROUTE)).toHaveLength(1);
});

it('disables the claim while the phone is offline', async () => {
  const { server } = await renderFilledForm();

  await server.setReachable(false);

  expect(screen.getByRole('button', { name: 'Add device' })).toBeDisabled();
});

it.each([
  ['Keep editing', 'AddDevice'],
  ['Discard', 'Devices'],
])('asks before it drops the input, and "%s" leads to %s', async (answer, expectedRoute) => {
  const { navigation } = await renderFilledForm();
  await runAndFlush(navigation.goBack);

  await pressButton(answer);

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});
