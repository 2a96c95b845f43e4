import { screen } from '@testing-library/react-native';

import { createAlarm, createOfflineAlarm } from '@/testing/alarm-factories';
import { createDevice, USER_ID } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { pressButton } from '@/testing/interactions';
import { renderWithStore } from '@/testing/render-with-store';

import { AlarmsScreen } from './alarms-screen';

jest.useFakeTimers({ now: new Date('2027-01-08T14:32') });

function getInstant(time, date = '2027-01-08') {
  return new Date(`${date}T${time}`).toISOString();
}

const alarm = createAlarm({ at: getInstant('14:29') });

function renderAlarms(events, devices = [createDevice()]) {
  const server = new FakeServer({ events, devices });
  const acknowledgeEvent = (eventId) => ({
    ...events.find(({ id }) => id === eventId),
    ackAt: getInstant('14:32'),
    ackBy: USER_ID,
  });
  server.handle('POST /events/:eventId/ack', ({ params }) => acknowledgeEvent(params.eventId));
  server.handle('POST /alarms/ack', ({ body }) => body.eventIds.map(acknowledgeEvent));
  return renderWithStore(<AlarmsScreen />, { server });
}

describe('list', () => {
  it('says "No alarms" when empty', async () => {
    await renderAlarms([]);

    expect(screen.getByText('No alarms')).toBeOnTheScreen();
  });

  it('shows the channel, state, device, time and condition', async () => {
    await renderAlarms([alarm]);

    for (const text of ['Door – Open', 'Pump station 2 · Input 1', '14:29', 'Still Open']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('groups the alarms by day, newest first', async () => {
    await renderAlarms([createOfflineAlarm({ at: getInstant('22:01', '2027-01-07') }), alarm]);

    const texts = screen.getAllByText(/^(Today|Yesterday|Door – Open|Device offline)$/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Today',
      'Door – Open',
      'Yesterday',
      'Device offline',
    ]);
  });

  it('counts the unacknowledged alarms in its header', async () => {
    await renderAlarms(
      [alarm],
      [createDevice({ activeAlarmCount: 3, unacknowledgedAlarmCount: 2 })],
    );

    expect(screen.getByText('2 not acknowledged')).toBeOnTheScreen();
  });

  it('shows when the condition cleared', async () => {
    const { server } = await renderAlarms([alarm]);

    await server.emit('event', { ...alarm, clearedAt: getInstant('14:31') });

    expect(screen.getByText('Cleared 14:31')).toBeOnTheScreen();
    expect(screen.queryByText('Still Open')).toBeNull();
  });

  it('does not claim that the condition lasts while the device is offline', async () => {
    await renderAlarms([alarm], [createDevice({ online: false })]);

    expect(screen.getByText('Present when last seen')).toBeOnTheScreen();
  });

  it('filters out the alarms that are cleared and acknowledged', async () => {
    const { at } = alarm;
    await renderAlarms([alarm, createOfflineAlarm({ at, clearedAt: at, ackAt: at })]);

    await pressButton('Active');

    expect(screen.getByTestId('alarm-row')).toHaveTextContent(/Door – Open/);
  });

  it('loads the list on Retry after a failure', async () => {
    const server = new FakeServer();
    server.handle('GET /alarms', () => Promise.reject(createApiError(500, 'internal', 'Error')));
    await renderWithStore(<AlarmsScreen />, { server });
    server.handle('GET /alarms', () => ({ items: [alarm], nextCursor: null }));

    await pressButton('Retry');

    expect(screen.getByText('Door – Open')).toBeOnTheScreen();
  });

  it('keeps the alarms but disables acknowledging while the phone is offline', async () => {
    const { server } = await renderAlarms([alarm]);

    await server.setReachable(false);

    expect(screen.getByText(/Last synced/)).toBeOnTheScreen();
    expect(screen.getByText('Door – Open')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Acknowledge/, disabled: false })).toBeNull();
  });
});

describe('after a reconnect whose refetch fails', () => {
  async function reconnectWithFailure() {
    const { server } = await renderAlarms([alarm]);
    await server.setReachable(false);
    server.handle('GET /alarms', () => Promise.reject(createApiError(500, 'internal', 'Error')));
    await server.setReachable(true);
    return server;
  }

  it('does not claim that the condition lasts', async () => {
    await reconnectWithFailure();

    expect(screen.getByText('Present when last seen')).toBeOnTheScreen();
  });

  it('is live again after Retry', async () => {
    const server = await reconnectWithFailure();
    server.handle('GET /alarms', () => ({ items: [alarm], nextCursor: null }));

    await pressButton('Retry');

    expect(screen.getByText('Still Open')).toBeOnTheScreen();
  });
});

describe('acknowledgement', () => {
  it('acknowledges on a tap', async () => {
    await renderAlarms([alarm]);

    await pressButton(/Door – Open/);

    expect(screen.getByText('Acknowledged by you, 14:32')).toBeOnTheScreen();
  });

  it('shows the acknowledgement of another member as it happens', async () => {
    const { server } = await renderAlarms([alarm]);

    await server.emit('event', { ...alarm, ackAt: getInstant('14:30'), ackByName: 'Night shift' });

    expect(screen.getByText('Acknowledged by Night shift, 14:30')).toBeOnTheScreen();
  });

  it('dates an acknowledgement from another day than its alarm', async () => {
    const at = getInstant('22:01', '2027-01-07');
    await renderAlarms([createAlarm({ at, ackAt: getInstant('06:10'), ackBy: USER_ID })]);

    expect(screen.getByText('Acknowledged by you, 8 Jan 06:10')).toBeOnTheScreen();
  });

  it('reports a failure and leaves the alarm unacknowledged', async () => {
    const { server } = await renderAlarms([alarm]);
    server.handle('POST /events/:eventId/ack', () =>
      Promise.reject(createApiError(403, 'monitoringOnly', 'Monitoring only')),
    );

    await pressButton(/Door – Open/);

    expect(screen.getByText('Monitoring only')).toBeOnTheScreen();
    expect(screen.getByText('Acknowledge')).toBeOnTheScreen();
  });

  it('offers a viewer no acknowledgement', async () => {
    await renderAlarms([alarm], [createDevice({ assignedRole: 'viewer' })]);

    expect(screen.getByText('Not acknowledged')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Acknowledge|Door/ })).toBeNull();
  });

  it('lets an operator of a network pair acknowledge', async () => {
    const device = createDevice({
      mode: 'netPair',
      assignedRole: 'operator',
      effectiveRole: 'viewer',
    });
    await renderAlarms([alarm], [device]);

    expect(screen.getByRole('button', { name: /Door – Open/ })).toBeEnabled();
  });
});

describe('Acknowledge all', () => {
  it('leaves out acknowledged alarms and those of a viewed device', async () => {
    const viewedDevice = createDevice({ serial: 'GATE00000001', assignedRole: 'viewer' });
    const events = [
      alarm,
      createAlarm({ ackAt: alarm.at }),
      createAlarm({ deviceId: viewedDevice.serial }),
    ];
    const { server } = await renderAlarms(events, [createDevice(), viewedDevice]);

    await pressButton('Acknowledge all');
    await pressButton('Acknowledge 1 alarm');

    expect(server.getRequests('POST /alarms/ack')).toMatchObject([
      { body: { eventIds: [alarm.id] } },
    ]);
  });

  it('leaves out an alarm that arrives while the confirmation is open', async () => {
    const { server } = await renderAlarms([alarm]);
    await pressButton('Acknowledge all');

    await server.emit('alarm', createAlarm());
    await pressButton('Acknowledge 1 alarm');

    expect(server.getRequests('POST /alarms/ack')).toMatchObject([
      { body: { eventIds: [alarm.id] } },
    ]);
  });
});
