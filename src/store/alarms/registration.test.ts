import { createTestAlarmAdapters } from '@/testing/alarm-adapters';
import { FakeServer } from '@/testing/fake-server';
import { advanceTime, runAndFlush } from '@/testing/flush';
import { startTestStore, stopTestApp } from '@/testing/store';

import { soundSwitched } from './push-slice';
import { INITIAL_RETRY_DELAY_MS, REGISTRATION_TIMEOUT_MS } from './registration-listener';
import { selectHasRegistrationFailed } from './selectors';
import { signOut } from '../session/thunks';

jest.useFakeTimers();

function getLastRegistration(server) {
  return server.getRequests('PUT /me/push-token').at(-1)?.body;
}

it('registers the token at launch', async () => {
  const { server } = await startTestStore();

  expect(getLastRegistration(server)).toEqual({
    token: 'push-token-1',
    platform: 'ios',
    soundOn: true,
  });
});

it('registers nothing while signed out', async () => {
  const { adapters } = await startTestStore({ isSignedIn: false });

  await adapters.appLifecycle.setForeground(true);

  expect(adapters.pushGateway.register).not.toHaveBeenCalled();
});

it('registers a rotated token', async () => {
  const { server, adapters } = await startTestStore();

  await runAndFlush(() => adapters.pushGateway.rotateToken('push-token-2'));

  expect(getLastRegistration(server).token).toBe('push-token-2');
});

it('stores the sound switch with the token', async () => {
  const { server, store } = await startTestStore();

  await runAndFlush(() => store.dispatch(soundSwitched(false)));

  expect(getLastRegistration(server).soundOn).toBe(false);
});

it('sends a second change only after the first has been answered', async () => {
  const { server, store } = await startTestStore();
  server.handle('PUT /me/push-token', () => new Promise((resolve) => setTimeout(resolve, 1000)));

  await runAndFlush(() => store.dispatch(soundSwitched(false)));
  await runAndFlush(() => store.dispatch(soundSwitched(true)));
  expect(getLastRegistration(server).soundOn).toBe(false);

  await advanceTime(1000);
  expect(getLastRegistration(server).soundOn).toBe(true);
});

it('deletes the token when the permission is revoked, so that email takes over', async () => {
  const { server, adapters } = await startTestStore();
  await adapters.appLifecycle.setForeground(false);
  adapters.notificationCenter.permission = 'denied';

  await adapters.appLifecycle.setForeground(true);

  expect(server.getRequests('DELETE /me/push-token')).not.toEqual([]);
});

it('retries a refused registration', async () => {
  const { pushGateway } = createTestAlarmAdapters();
  pushGateway.register.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  const { store } = await startTestStore({ adapters: { pushGateway } });
  expect(selectHasRegistrationFailed(store.getState())).toBe(true);

  pushGateway.register.mockResolvedValue();
  await advanceTime(INITIAL_RETRY_DELAY_MS);

  expect(selectHasRegistrationFailed(store.getState())).toBe(false);
});

it('reports a slow registration as failed until it completes', async () => {
  const { pushGateway } = createTestAlarmAdapters();
  const registration = { token: 'push-token-1', platform: 'ios' };
  pushGateway.requestToken.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 2 * REGISTRATION_TIMEOUT_MS, registration)),
  );
  const { store } = await startTestStore({ adapters: { pushGateway } });

  await advanceTime(REGISTRATION_TIMEOUT_MS);
  expect(selectHasRegistrationFailed(store.getState())).toBe(true);

  await advanceTime(REGISTRATION_TIMEOUT_MS);
  expect(selectHasRegistrationFailed(store.getState())).toBe(false);
});

it('registers once the server is reachable after an offline launch', async () => {
  const server = new FakeServer();
  await server.setReachable(false);
  const { store } = await startTestStore({ server });

  await server.setReachable(true);

  expect(getLastRegistration(server).token).toBe('push-token-1');
  expect(selectHasRegistrationFailed(store.getState())).toBe(false);
});

it('invalidates the token on sign-out', async () => {
  const { store, adapters } = await startTestStore();

  await runAndFlush(() => store.dispatch(signOut()));

  expect(adapters.pushGateway.unregister).toHaveBeenCalledWith('push-token-1');
});

it('invalidates the token of an earlier launch if the system has issued none since', async () => {
  const { database } = (await startTestStore()).adapters;
  await stopTestApp();
  const { pushGateway } = createTestAlarmAdapters();
  pushGateway.requestToken.mockReturnValue(new Promise(() => {}));
  const { store } = await startTestStore({ adapters: { database, pushGateway } });

  await runAndFlush(() => store.dispatch(signOut()));

  expect(pushGateway.unregister).toHaveBeenCalledWith('push-token-1');
});
