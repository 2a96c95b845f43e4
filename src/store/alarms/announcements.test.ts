import { createAlarm, createPushMessage } from '@/testing/alarm-factories';
import { createUser, SERIAL } from '@/testing/factories';
import { createApiError, FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { startTestStore, stopTestApp } from '@/testing/store';

import { sessionStarted } from '../actions';
import { SOUND_TIMEOUT_MS } from './announcement-listeners';
import { bannerDismissed } from './announcements-slice';
import { CATCH_UP_RETRY_DELAY_MS } from './catch-up-listener';
import { soundSwitched } from './push-slice';
import { selectAnnouncements } from './selectors';
import { signOut } from '../session/thunks';

jest.useFakeTimers();

const alarm = createAlarm({ id: 'alarm-1' });
const acknowledgedAlarm = { ...alarm, ackAt: alarm.at };
let store, server, adapters;

beforeEach(async () => {
  ({ store, server, adapters } = await startTestStore());
});

function getAnnouncedIds() {
  return selectAnnouncements(store.getState()).map(({ eventId }) => eventId);
}

function deliverPush(overrides) {
  return runAndFlush(() => adapters.pushGateway.deliverMessage(createPushMessage(overrides)));
}

async function reconnectWithEvents(events) {
  await server.setReachable(false);
  server.events = events;
  await server.setReachable(true);
}

async function restartWithEvents(events) {
  await stopTestApp();
  const options = { server: new FakeServer({ events }), adapters: { database: adapters.database } };
  ({ store, server, adapters } = await startTestStore(options));
}

describe('deduplication', () => {
  const DELIVERY_PATHS = {
    socket: () => server.emit('alarm', alarm),
    push: () => deliverPush(),
    refetch: () => reconnectWithEvents([alarm]),
  };
  const pathNames = Object.keys(DELIVERY_PATHS);

  it.each(pathNames.flatMap((first) => pathNames.map((second) => [first, second])))(
    'sounds once for an alarm from %s and then from %s',
    async (firstPath, secondPath) => {
      await DELIVERY_PATHS[firstPath]();
      await DELIVERY_PATHS[secondPath]();

      expect(adapters.alarmAudio.startCount).toBe(1);
    },
  );

  it('sounds once for two deliveries in the same tick', async () => {
    await runAndFlush(() => {
      adapters.pushGateway.deliverMessage(createPushMessage());
      adapters.pushGateway.deliverMessage(createPushMessage());
    });

    expect(adapters.alarmAudio.startCount).toBe(1);
  });

  it('does not sound an announced alarm again after a restart', async () => {
    await server.emit('alarm', alarm);

    await restartWithEvents([alarm]);

    expect(adapters.alarmAudio.startCount).toBe(0);
  });

  it('does not sound an alarm whose push the system presents', async () => {
    await adapters.notificationCenter.present(createPushMessage());

    await reconnectWithEvents([alarm]);

    expect(adapters.alarmAudio.startCount).toBe(0);
  });

  it('does not sound an alarm whose push was tapped', async () => {
    await runAndFlush(() => adapters.notificationCenter.tapMessage(createPushMessage()));

    await reconnectWithEvents([alarm]);

    expect(adapters.alarmAudio.startCount).toBe(0);
  });

  it('sounds again for a reminder', async () => {
    await server.emit('alarm', alarm);

    await deliverPush({ kind: 'reminder', notificationId: 'reminder-1' });

    expect(adapters.alarmAudio.startCount).toBe(2);
    expect(getAnnouncedIds()).toEqual([alarm.id]);
  });

  it('sounds even if the database fails', async () => {
    jest.spyOn(adapters.database, 'selectRows').mockRejectedValueOnce(new Error('disk full'));

    await server.emit('alarm', alarm);

    expect(adapters.alarmAudio.isPlaying).toBe(true);
  });
});

describe('catch-up', () => {
  it('announces an alarm that was raised while the app was closed', async () => {
    await restartWithEvents([alarm]);

    expect(getAnnouncedIds()).toEqual([alarm.id]);
  });

  it('announces an alarm that was raised in the background', async () => {
    await adapters.appLifecycle.setForeground(false);
    server.events = [alarm];

    await adapters.appLifecycle.setForeground(true);

    expect(getAnnouncedIds()).toEqual([alarm.id]);
  });

  it('presents a system notification if the app leaves the foreground during the request', async () => {
    const deliverAlarms = server.delayResponses('GET /alarms');
    await reconnectWithEvents([alarm]);
    await adapters.appLifecycle.setForeground(false);

    await runAndFlush(deliverAlarms);

    expect(adapters.notificationCenter.presentedMessages).toMatchObject([
      { eventId: alarm.id, sound: true },
    ]);
    expect(adapters.alarmAudio.startCount).toBe(0);
  });

  it('does not announce the alarms that exist at sign-in', async () => {
    ({ store } = await startTestStore({ server: new FakeServer({ events: [alarm] }) }));

    expect(getAnnouncedIds()).toEqual([]);
  });

  it('does not announce a missed alarm that someone has acknowledged', async () => {
    await reconnectWithEvents([acknowledgedAlarm]);

    expect(getAnnouncedIds()).toEqual([]);
  });

  it('withdraws an announcement that was acknowledged during an outage', async () => {
    await server.emit('alarm', alarm);

    await reconnectWithEvents([acknowledgedAlarm]);

    expect(getAnnouncedIds()).toEqual([]);
  });

  it('announces a missed alarm although the database fails', async () => {
    jest.spyOn(adapters.database, 'selectRows').mockRejectedValueOnce(new Error('disk full'));

    await reconnectWithEvents([alarm]);

    expect(getAnnouncedIds()).toEqual([alarm.id]);
  });

  it('retries a failed request', async () => {
    server.handle('GET /alarms', () => Promise.reject(createApiError(503, 'unavailable', 'Down')));
    await reconnectWithEvents([]);
    server.handle('GET /alarms', () => ({ items: [alarm], nextCursor: null }));

    await advanceTime(CATCH_UP_RETRY_DELAY_MS);

    expect(getAnnouncedIds()).toEqual([alarm.id]);
  });
});

describe('sound', () => {
  it('announces silently if the rule has no sound', async () => {
    await server.emit('alarm', { ...alarm, sound: false });

    expect(getAnnouncedIds()).toEqual([alarm.id]);
    expect(adapters.alarmAudio.startCount).toBe(0);
  });

  it('announces silently if the sound switch is off, also after a restart', async () => {
    await runAndFlush(() => store.dispatch(soundSwitched(false)));

    await restartWithEvents([alarm]);

    expect(getAnnouncedIds()).toEqual([alarm.id]);
    expect(adapters.alarmAudio.startCount).toBe(0);
  });

  it.each([
    ['dismissal', () => runAndFlush(() => store.dispatch(bannerDismissed()))],
    ['an acknowledgement by another member', () => server.emit('event', acknowledgedAlarm)],
    ['switching the sound off', () => runAndFlush(() => store.dispatch(soundSwitched(false)))],
    ['backgrounding', () => adapters.appLifecycle.setForeground(false)],
    ['its timeout', () => advanceTime(SOUND_TIMEOUT_MS)],
    ['sign-out', () => runAndFlush(() => store.dispatch(signOut()))],
  ])('stops on %s', async (_cause, applyCause) => {
    await server.emit('alarm', alarm);
    expect(adapters.alarmAudio.isPlaying).toBe(true);

    await applyCause();

    expect(adapters.alarmAudio.isPlaying).toBe(false);
  });

  it('continues while a second alarm is unacknowledged', async () => {
    await server.emit('alarm', alarm);
    await server.emit('alarm', createAlarm());

    await server.emit('event', acknowledgedAlarm);

    expect(adapters.alarmAudio.isPlaying).toBe(true);
  });

  it('continues when the alarm clears unacknowledged', async () => {
    await server.emit('alarm', alarm);

    await server.emit('event', { ...alarm, clearedAt: alarm.at });

    expect(adapters.alarmAudio.isPlaying).toBe(true);
  });
});

it.each([
  ['has ended', 30, true],
  ['is a change', 0, false],
])('marks an alarm that arrives cleared and %s', async (_name, durationMs, isCleared) => {
  const clearedAt = new Date(Date.parse(alarm.at) + durationMs).toISOString();

  await server.emit('alarm', { ...alarm, clearedAt });

  expect(selectAnnouncements(store.getState())).toMatchObject([{ isCleared }]);
});

it('announces a push that arrives before the first device list', async () => {
  server.delayResponses('GET /devices');
  await stopTestApp();
  ({ store, adapters } = await startTestStore({ server }));

  await deliverPush();

  expect(getAnnouncedIds()).toEqual([alarm.id]);
});

it('dismisses the system notification of an acknowledged alarm', async () => {
  await adapters.notificationCenter.present(createPushMessage());

  await server.emit('event', acknowledgedAlarm);

  expect(adapters.notificationCenter.presentedMessages).toEqual([]);
});

describe('lost access', () => {
  it('withdraws the announcements of a removed device', async () => {
    await server.emit('alarm', alarm);
    server.devices = [];

    await server.emit('device.updated', { serial: SERIAL });

    expect(getAnnouncedIds()).toEqual([]);
  });

  it('ignores a push for a device of a former user', async () => {
    await deliverPush({ serial: 'OTHER0000001' });

    expect(getAnnouncedIds()).toEqual([]);
  });

  it('ignores a push after sign-out', async () => {
    await runAndFlush(() => store.dispatch(signOut()));

    await deliverPush({ kind: 'test', serial: null, eventId: null });

    expect(getAnnouncedIds()).toEqual([]);
  });

  it('removes the system notifications on sign-out', async () => {
    await adapters.notificationCenter.present(createPushMessage());

    await runAndFlush(() => store.dispatch(signOut()));

    expect(adapters.notificationCenter.presentedMessages).toEqual([]);
  });

  it('does not announce earlier alarms to the next user', async () => {
    await runAndFlush(() => store.dispatch(signOut()));
    server.events = [alarm];

    await runAndFlush(() => store.dispatch(sessionStarted({ token: 'next', user: createUser() })));

    expect(getAnnouncedIds()).toEqual([]);
  });
});
