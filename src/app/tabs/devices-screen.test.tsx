import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Device } from '@/api';
import { lightTheme } from '@/constants/theme';
import { OFFLINE_AFTER_MS } from '@/store/devices/thunks';
import { createDevice, createDeviceState, createDevices, SERIAL } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

const { colors } = lightTheme;

function renderDevices(...devices: Device[]) {
  return renderApp({ server: new FakeServer({ devices }) });
}

function getListedSerials() {
  return screen
    .getAllByTestId(/^device-card-/)
    .map((card) => card.props.testID.replace('device-card-', ''));
}

it('invites a new user to add a device', async () => {
  const { navigation } = await renderDevices();

  expect(screen.getByText('No devices yet — add one')).toBeOnTheScreen();
  await pressButton('Add device');
  expect(navigation.getCurrentRoute()?.name).toBe('AddDevice');
});

it('shows name, presence, alarm count and effective role on a card', async () => {
  await renderDevices(createDevice({ activeAlarmCount: 2, effectiveRole: 'viewer' }));

  expect(
    screen.getByRole('button', { name: /^Pump station 2, Online, 2 alarms, Viewer/ }),
  ).toBeOnTheScreen();
});

it('opens the dashboard of a tapped card', async () => {
  const { navigation } = await renderDevices(createDevice());

  await runAndFlush(() => fireEvent.press(screen.getByText('Pump station 2')));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DeviceDashboard',
    params: { serial: SERIAL },
  });
});

it('lights the indicator of a reported input', async () => {
  const { server } = await renderDevices(createDevice());

  await server.emit('state', createDeviceState({ inputs: 0b100 }));

  expect(screen.getByTestId('indicator-in-3')).toHaveStyle({ backgroundColor: colors.primary });
});

it('colours the indicator of an input in alarm red', async () => {
  const inputAlarms = [{ inputIndex: 2, at: new Date().toISOString(), isCleared: false }];

  await renderDevices(createDevice({ inputAlarms }));

  expect(screen.getByTestId('indicator-in-2')).toHaveStyle({ backgroundColor: colors.error });
});

it.each([0, -3_600_000, 3_600_000])(
  'greys the dot 60 s after the last report, with a clock offset of %d ms',
  async (clockOffsetMs) => {
    const lastSeenAt = new Date(Date.now() + clockOffsetMs).toISOString();
    const server = new FakeServer({ devices: [createDevice({ lastSeenAt })] });
    server.clockOffsetMs = clockOffsetMs;
    await renderApp({ server });

    await advanceTime(OFFLINE_AFTER_MS - 1000);
    expect(screen.getByTestId('status-dot')).toHaveStyle({ backgroundColor: colors.success });
    await advanceTime(1000);
    expect(screen.getByTestId('status-dot')).toHaveStyle({ backgroundColor: colors.muted });
  },
);

it('lists unacknowledged alarms, other alarms and offline devices before the rest', async () => {
  await renderDevices(
    createDevice({ serial: 'SITE10', name: 'Site 10' }),
    createDevice({ serial: 'SITE2', name: 'Site 2' }),
    createDevice({ serial: 'OFFLINE', name: 'X', online: false }),
    createDevice({ serial: 'ACKNOWLEDGED', name: 'Y', activeAlarmCount: 1 }),
    createDevice({
      serial: 'UNACKNOWLEDGED',
      name: 'Z',
      activeAlarmCount: 1,
      unacknowledgedAlarmCount: 1,
    }),
  );

  expect(getListedSerials()).toEqual([
    'UNACKNOWLEDGED',
    'ACKNOWLEDGED',
    'OFFLINE',
    'SITE2',
    'SITE10',
  ]);
});

it('updates the card and the Alarms tab badge when an alarm is raised', async () => {
  const { server } = await renderDevices(
    createDevice(),
    createDevice({ serial: 'OTHER', activeAlarmCount: 2 }),
  );

  server.devices[0] = createDevice({ activeAlarmCount: 1 });
  await server.emit('device.updated', { serial: SERIAL });

  expect(
    within(screen.getByTestId(`device-card-${SERIAL}`)).getByText('1 alarm'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Alarms, 3')).toBeOnTheScreen();
});

describe('search', () => {
  it('is hidden for a short list', async () => {
    await renderDevices(...createDevices(7));

    expect(screen.queryByRole('searchbox')).toBeNull();
  });

  it.each(['kuhlraum', ' KÜHL raum', 'pump-0000'])('finds a device by %j', async (query) => {
    await renderDevices(...createDevices(7), createDevice({ name: 'Kühlraum' }));

    await runAndFlush(() => fireEvent.changeText(screen.getByRole('searchbox'), query));

    expect(getListedSerials()).toEqual([SERIAL]);
  });

  it('says so when nothing matches', async () => {
    await renderDevices(...createDevices(8));

    await runAndFlush(() => fireEvent.changeText(screen.getByRole('searchbox'), 'boiler'));

    expect(screen.getByText('No matching devices')).toBeOnTheScreen();
  });
});

describe('after a server error', () => {
  function failDeviceList(server: FakeServer) {
    server.handle('GET /devices', () => {
      throw createApiError(500, 'internalError', 'Internal error');
    });
  }

  it('shows a toast and keeps the devices', async () => {
    const { server } = await renderDevices(createDevice());
    failDeviceList(server);

    await runAndFlush(() => fireEvent(screen.getByText('Pump station 2'), 'refresh'));

    expect(screen.getByRole('alert')).toHaveTextContent(/The server has a problem/);
    expect(screen.getByText('Pump station 2')).toBeOnTheScreen();
  });

  it('names the cause once if no devices are cached', async () => {
    const server = new FakeServer();
    failDeviceList(server);
    await renderApp({ server });

    await pressButton('Retry');

    expect(screen.getAllByText(/The server has a problem/)).toHaveLength(1);
  });

  it('loads the devices on Retry if none are cached', async () => {
    const server = new FakeServer();
    failDeviceList(server);
    await renderApp({ server });
    server.handle('GET /devices', () => server.devices);

    await pressButton('Retry');

    expect(screen.getByText('Pump station 2')).toBeOnTheScreen();
  });
});
