import { screen } from '@testing-library/react-native';

import { createAlarm, createOfflineAlarm } from '@/testing/alarm-factories';
import { createDevice, SERIAL } from '@/testing/factories';
import { FakeServer } from '@/testing/fake-server';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

function renderDeviceAlarms(serverData) {
  return renderApp({
    server: new FakeServer(serverData),
    route: { name: 'DeviceAlarms', params: { serial: SERIAL } },
  });
}

it('lists only the alarms of its device', async () => {
  const otherDevice = createDevice({ serial: 'GATE00000001' });

  await renderDeviceAlarms({
    devices: [createDevice(), otherDevice],
    events: [createOfflineAlarm(), createAlarm({ deviceId: otherDevice.serial })],
  });

  expect(screen.getByTestId('alarm-row')).toHaveTextContent(/Device offline.*Still offline/);
});

it('leads an owner from the empty list to the alarm settings', async () => {
  const { navigation, server } = await renderDeviceAlarms();
  server.handle('GET /devices/:serial/alarm-rules', () => []);

  await pressButton('Set up alarms');

  expect(navigation.getCurrentRoute().name).toBe('AlarmSettings');
});

it('offers an operator no alarm settings', async () => {
  await renderDeviceAlarms({ devices: [createDevice({ assignedRole: 'operator' })] });

  expect(screen.getByText('No alarms')).toBeOnTheScreen();
  expect(screen.queryByText('Set up alarms')).toBeNull();
});
