import { soundSwitched } from '@/store/alarms/push-slice';
import { signOut } from '@/store/session/thunks';
import { createAlarm, createPushMessage } from '@/testing/alarm-factories';
import { runAndFlush } from '@/testing/flush';
import { startTestStore } from '@/testing/store';

import { defineAlarmCatchUpTask } from './alarm-catch-up';

const alarm = createAlarm({ id: 'alarm-1' });
let store, server, adapters;

beforeEach(async () => {
  ({ store, server, adapters } = await startTestStore());
  defineAlarmCatchUpTask(adapters);
  await adapters.appLifecycle.setForeground(false);
  server.events = [alarm];
});

/** Resolves to the notifications that the system shows afterwards. */
async function runTask() {
  await adapters.backgroundTask.run();
  return adapters.notificationCenter.presentedMessages;
}

it('presents an alarm whose push did not arrive', async () => {
  expect(await runTask()).toMatchObject([
    {
      eventId: alarm.id,
      title: expect.stringContaining('Pump station 2'),
      body: 'Door – Open',
      sound: true,
    },
  ]);
});

it('presents an alarm only once', async () => {
  await runTask();
  await adapters.notificationCenter.dismissAll();

  expect(await runTask()).toEqual([]);
});

it('adds nothing to a push that arrived', async () => {
  await adapters.notificationCenter.present(createPushMessage());

  expect(await runTask()).toEqual([createPushMessage()]);
});

it('keeps the app from sounding the same alarm on return', async () => {
  await runTask();

  await adapters.appLifecycle.setForeground(true);

  expect(adapters.alarmAudio.startCount).toBe(0);
});

it('leaves the alarm to the app if notifications are off', async () => {
  adapters.notificationCenter.permission = 'denied';
  await runTask();

  await adapters.appLifecycle.setForeground(true);

  expect(adapters.alarmAudio.startCount).toBe(1);
});

it('obeys the sound switch', async () => {
  await runAndFlush(() => store.dispatch(soundSwitched(false)));

  expect(await runTask()).toMatchObject([{ sound: false }]);
});

it('presents five of many alarms, those with a sound first', async () => {
  const at = new Date(Date.now() + 1000).toISOString();
  server.events.push(...Array.from({ length: 9 }, () => createAlarm({ at, sound: false })));

  const messages = await runTask();

  expect(messages).toHaveLength(5);
  expect(messages).toContainEqual(expect.objectContaining({ eventId: alarm.id }));
});

it('presents nothing if the user signs out during its requests', async () => {
  server.handle('GET /devices', async () => {
    await adapters.tokenStore.clear();
    return server.devices;
  });

  expect(await runTask()).toEqual([]);
});

it('revokes the session of an offline sign-out once the server is reachable', async () => {
  await server.setReachable(false);
  await runAndFlush(() => store.dispatch(signOut()));
  await expect(runTask()).rejects.toThrow('Network Error');
  expect(adapters.backgroundTask.isScheduled).toBe(true);
  await server.setReachable(true);

  await runTask();

  expect(server.getRequests('POST /auth/signout')).toHaveLength(1);
});

it('cancels itself after a sign-out', async () => {
  await runAndFlush(() => store.dispatch(signOut()));

  await runTask();

  expect(adapters.backgroundTask.isScheduled).toBe(false);
});
