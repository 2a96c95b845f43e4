import { api } from '@/api';
import { SERIAL } from '@/testing/factories';
import { createApiError, SESSION_TOKEN } from '@/testing/fake-server';
import { runAndFlush } from '@/testing/flush';
import { startTestStore } from '@/testing/store';

import { selectSessionStatus } from './selectors';
import { signOut } from './thunks';
import { selectDevices } from '../devices/selectors';

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const { store, server } = await startTestStore();

    await runAndFlush(() => store.dispatch(signOut()));

    expect(server.getAuthorizationHeaders('POST /auth/signout')).toEqual([
      `Bearer ${SESSION_TOKEN}`,
    ]);
  });

  it('leaves no token on the phone', async () => {
    const { store, adapters } = await startTestStore();

    await runAndFlush(() => store.dispatch(signOut()));

    expect(await adapters.tokenStore.read()).toBeNull();
    expect(await adapters.signedOutTokenStore.read()).toBeNull();
  });

  it('closes the socket', async () => {
    const { store, server } = await startTestStore();

    await runAndFlush(() => store.dispatch(signOut()));

    expect(server.isSocketOpen).toBe(false);
  });

  it('discards a response that arrives afterwards', async () => {
    const { store, server } = await startTestStore();
    const deliverDevice = server.delayResponses('GET /devices/:serial');
    await server.emit('device.updated', { serial: SERIAL });

    await runAndFlush(() => store.dispatch(signOut()));
    await runAndFlush(deliverDevice);

    expect(selectDevices(store.getState())).toEqual([]);
  });

  it('works offline, and revokes the session when the network returns', async () => {
    const { store, server, adapters } = await startTestStore();
    await server.setReachable(false);

    await runAndFlush(() => store.dispatch(signOut()));
    expect(selectSessionStatus(store.getState())).toBe('signedOut');
    await server.setReachable(true);
    await adapters.networkMonitor.emitChange();

    expect(server.getRequests('POST /auth/signout')).toHaveLength(1);
  });
});

describe('a refused socket', () => {
  it('signs out if the session has been revoked', async () => {
    const { store, server } = await startTestStore();
    server.handle('GET /me', () => {
      throw createApiError(401, 'unauthorized', 'Sign in again');
    });

    await server.refuseSocket();

    expect(selectSessionStatus(store.getState())).toBe('signedOut');
  });

  it('keeps the session during a server fault', async () => {
    const { store, server } = await startTestStore();
    server.handle('GET /me', () => {
      throw createApiError(500, 'internalError', 'Internal error');
    });

    await server.refuseSocket();

    expect(selectSessionStatus(store.getState())).toBe('signedIn');
  });
});

it('signs out when the account is deleted', async () => {
  const { store, server } = await startTestStore();
  server.handle('DELETE /me', () => undefined);

  await runAndFlush(() => store.dispatch(api.endpoints.deleteAccount.initiate()));

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

it('restores the session in the foreground after the keychain was locked at launch', async () => {
  const read = jest
    .fn()
    .mockRejectedValueOnce(new Error('locked'))
    .mockResolvedValue(SESSION_TOKEN);
  const tokenStore = { read, write: jest.fn(), clear: jest.fn() };
  const { store, adapters } = await startTestStore({ adapters: { tokenStore } });

  await adapters.appLifecycle.setForeground(true);

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
  expect(tokenStore.clear).not.toHaveBeenCalled();
});
