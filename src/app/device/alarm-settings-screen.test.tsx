import { fireEvent, screen } from '@testing-library/react-native';

import { CHANNEL_INDEXES } from '@/constants/channels';
import { createAlarmRule } from '@/testing/alarm-factories';
import { createChannels, createDevice, SERIAL } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { enterText, pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

const UPDATE_ROUTE = 'PUT /devices/:serial/alarm-rules';

function renderAlarmSettings(device = createDevice()) {
  const channels = createChannels([
    { kind: 'in', index: 2, label: 'Door', onText: 'Open', offText: 'Closed' },
  ]);
  const server = new FakeServer({ devices: [device], channels });
  const rules = CHANNEL_INDEXES.map((inputIndex) => createAlarmRule({ inputIndex }));
  server.handle('GET /devices/:serial/alarm-rules', () => rules);
  server.handle(UPDATE_ROUTE, ({ body: [rule] }) =>
    rules.with(rule.inputIndex - 1, createAlarmRule(rule)),
  );
  return renderApp({ server, route: { name: 'AlarmSettings', params: { serial: SERIAL } } });
}

async function editDoorRule(delayText) {
  await runAndFlush(() => fireEvent.press(screen.getByTestId('alarm-rule-2')));
  await pressControl('radio', /When Open/);
  await enterText('Delay in seconds', delayText);
}

it('lists the 16 inputs', async () => {
  await renderAlarmSettings();

  expect(screen.getAllByTestId(/^alarm-rule-/)).toHaveLength(16);
});

it('sends only the edited rule', async () => {
  const { server } = await renderAlarmSettings();
  await editDoorRule('5');
  await pressControl('tab', 'Info');
  await runAndFlush(() =>
    fireEvent(screen.getByLabelText('Play the alarm sound'), 'valueChange', false),
  );

  await pressButton('Save');

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual([
    { inputIndex: 2, trigger: 'on', debounceSec: 5, severity: 'info', sound: false },
  ]);
});

it('shows the saved rule as a sentence', async () => {
  await renderAlarmSettings();
  await editDoorRule('5');

  await pressButton('Save');

  expect(screen.getByTestId('alarm-rule-2')).toHaveTextContent(/Alarm when Open for 5 s/);
});

it('refuses a delay above 60 s', async () => {
  const { server } = await renderAlarmSettings();
  await editDoorRule('61');

  await pressButton('Save');

  expect(screen.getByText('Enter a whole number from 0 to 60')).toBeOnTheScreen();
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
});

it('keeps the input after a failed save', async () => {
  const { server } = await renderAlarmSettings();
  server.handle(UPDATE_ROUTE, () => Promise.reject(createApiError(500, 'internal', 'Error')));
  await editDoorRule('5');

  await pressButton('Save');

  expect(screen.getByText('Couldn’t save the rule')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delay in seconds')).toHaveDisplayValue('5');
});

it('asks before it discards an edit', async () => {
  await renderAlarmSettings();
  await editDoorRule('5');

  await pressButton('Close');
  await advanceTime(1000);
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Delay in seconds')).toHaveDisplayValue('5');
});

it('warns when the input is already in the chosen state', async () => {
  await renderAlarmSettings(createDevice({ inputs: 0b10 }));

  await editDoorRule('0');

  expect(screen.getByText(/The input is Open now/)).toBeOnTheScreen();
});

it('withdraws that warning when the phone goes offline', async () => {
  const { server } = await renderAlarmSettings(createDevice({ inputs: 0b10 }));
  await editDoorRule('0');

  await server.setReachable(false);

  expect(screen.queryByText(/The input is Open now/)).toBeNull();
});

it('shows when the device has confirmed the settings', async () => {
  const { server } = await renderAlarmSettings(createDevice({ isConfigConfirmed: false }));
  expect(screen.getByText('Waiting for the device to confirm')).toBeOnTheScreen();

  server.devices = [createDevice({ isConfigConfirmed: true })];
  await server.emit('device.updated', { serial: SERIAL });

  expect(screen.getByText('The device has confirmed these settings')).toBeOnTheScreen();
});

it('is read-only while the phone is offline', async () => {
  const { server } = await renderAlarmSettings();

  await server.setReachable(false);

  expect(screen.getByText('Door')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Door/ })).toBeNull();
});
