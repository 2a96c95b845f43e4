import { screen, within } from '@testing-library/react-native';

import { CHANNEL_INDEXES, getChannelBit } from '@/constants/channels';
import { createChannel, createDeviceState, SERIAL } from '@/testing/factories';
import { createApiError } from '@/testing/fake-server';
import { pressButton } from '@/testing/interactions';
import {
  createSiteServer,
  renderDashboard,
  renderOutputs,
  setWindowWidth,
} from '@/testing/render-dashboard';

jest.useFakeTimers({ now: new Date(2027, 0, 8, 14, 32, 7) });

const TODAY_13_58 = new Date(2027, 0, 8, 13, 58).toISOString();

describe('rows', () => {
  it('shows the 16 inputs first on a phone', async () => {
    await renderDashboard();

    expect(screen.getAllByTestId(/^channel-row-in-/)).toHaveLength(16);
    expect(screen.queryAllByTestId(/^channel-row-out-/)).toHaveLength(0);
  });

  it('shows inputs and outputs together on a tablet', async () => {
    setWindowWidth(820);

    await renderDashboard();

    expect(screen.getAllByTestId(/^channel-row-/)).toHaveLength(32);
  });

  it('shows the state text of a reported change', async () => {
    const { server } = await renderDashboard();

    await server.emit('state', createDeviceState({ inputs: 0b100 }));

    expect(screen.getByRole('button', { name: 'Door – Open' })).toBeOnTheScreen();
  });

  it.each([
    ['in', 'inputs'],
    ['out', 'outputs'],
  ])('maps each bit to its own %s row', async (kind, field) => {
    setWindowWidth(820);
    const server = createSiteServer();
    server.channels = server.channels.map((channel) => ({ ...channel, onText: 'Set' }));
    await renderDashboard(server);

    for (const index of CHANNEL_INDEXES) {
      await server.emit('state', createDeviceState({ [field]: 2 ** (index - 1) }));

      expect(screen.getByTestId(`channel-row-${kind}-${index}`)).toContainElement(
        screen.getByText('Set'),
      );
    }
  });

  it("shows another member's edit of a channel", async () => {
    const { server } = await renderDashboard();

    await server.emit(
      'channel.updated',
      createChannel({ index: 5, label: 'Gate', offText: 'Shut' }),
    );

    expect(screen.getByRole('button', { name: 'Gate – Shut' })).toBeOnTheScreen();
  });

  it('shows no state text before the first report', async () => {
    await renderDashboard(createSiteServer({ lastSeenAt: null, online: false }));

    expect(screen.getByRole('button', { name: 'Door – No data yet' })).toBeOnTheScreen();
  });

  it.each([
    [false, 'Alarm since 13:58'],
    [true, 'Alarm at 13:58, not acknowledged'],
  ])('notes an active alarm whose isCleared is %s', async (isCleared, expectedNote) => {
    const inputAlarms = [{ inputIndex: 3, at: TODAY_13_58, isCleared }];

    await renderDashboard(createSiteServer({ inputs: getChannelBit(3), inputAlarms }));

    expect(
      within(screen.getByTestId('channel-row-in-3')).getByText(expectedNote),
    ).toBeOnTheScreen();
  });

  it("opens a tapped channel's detail", async () => {
    const { server } = await renderDashboard();

    await pressButton('Door – Closed');

    expect(server.getRequests('GET /devices/:serial/timeline')).toMatchObject([
      { query: { channelKind: 'in', channelIndex: 3 } },
    ]);
  });

  it('loads the channels on Retry after a failure', async () => {
    const server = createSiteServer();
    server.handle('GET /devices/:serial/channels', () => {
      throw createApiError(500, 'internalError', 'Internal error');
    });
    await renderDashboard(server);
    server.handle('GET /devices/:serial/channels', () => server.channels);

    await pressButton('Retry');

    expect(screen.getByText('Door')).toBeOnTheScreen();
  });
});

describe('header', () => {
  it('shows presence, the time of the last report and the mode', async () => {
    await renderDashboard();

    expect(screen.getByTestId('status-card')).toHaveTextContent(
      /Online.*Updated 14:32:07.*Multi-user/,
    );
  });

  it('says since when the device is offline', async () => {
    await renderDashboard(createSiteServer({ online: false, lastSeenAt: TODAY_13_58 }));

    expect(screen.getByText('Device offline since 13:58')).toBeOnTheScreen();
  });

  it('repeats a name that is too long for the title', async () => {
    await renderDashboard(createSiteServer({ name: 'Riverside pump station, east' }));

    expect(screen.getByTestId('status-card')).toHaveTextContent(/Riverside pump station, east/);
  });

  it.each([
    ['Alarms, 2', 'DeviceAlarms'],
    ['History', 'History'],
    ['Device settings', 'DeviceSettings'],
  ])('links "%s" to its screen', async (label, name) => {
    const { navigation } = await renderDashboard(createSiteServer({ activeAlarmCount: 2 }));

    await pressButton(label);

    expect(navigation.getCurrentRoute()).toMatchObject({ name, params: { serial: SERIAL } });
  });

  it('hides Device settings from an operator', async () => {
    await renderDashboard(createSiteServer({ assignedRole: 'operator' }));

    expect(screen.queryByRole('button', { name: 'Device settings' })).toBeNull();
  });

  it('keeps Device settings for the owner of a network pair', async () => {
    await renderDashboard(createSiteServer({ mode: 'netPair', effectiveRole: 'viewer' }));

    expect(screen.getByRole('button', { name: 'Device settings' })).toBeOnTheScreen();
  });
});

describe('switches', () => {
  it('are hidden from a viewer', async () => {
    await renderOutputs(createSiteServer({ assignedRole: 'viewer' }));

    expect(screen.queryAllByRole('switch')).toHaveLength(0);
  });

  it('disappear when the device joins a network pair', async () => {
    const { server } = await renderOutputs();

    server.devices = createSiteServer({ mode: 'netPair', effectiveRole: 'viewer' }).devices;
    await server.emit('device.updated', { serial: SERIAL });

    expect(screen.queryAllByRole('switch')).toHaveLength(0);
  });

  it('are disabled while the device is offline', async () => {
    await renderOutputs(createSiteServer({ online: false }));

    expect(screen.getByRole('switch', { name: 'Yard light' })).toBeDisabled();
  });

  it('are locked only for the outputs that a wired partner drives', async () => {
    await renderOutputs(
      createSiteServer({ mode: 'wiredPair', partnerCrossMap: [null, null, null, null, 2] }),
    );

    expect(screen.getByTestId('channel-row-out-2')).toHaveTextContent(/Driven by partner input 5/);
    expect(screen.getByRole('switch', { name: 'Yard light' })).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Pump' })).toBeEnabled();
  });

  it('are all locked in expansion mode', async () => {
    await renderOutputs(createSiteServer({ mode: 'expansion' }));

    expect(screen.getAllByText('Driven by controller')).toHaveLength(16);
    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(16);
  });
});

it('closes when the user loses access to the device', async () => {
  const { server, navigation } = await renderDashboard();

  server.devices = [];
  await server.emit('device.updated', { serial: SERIAL });

  expect(navigation.getCurrentRoute()?.name).toBe('Devices');
});
