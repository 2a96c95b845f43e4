import type { Adapters } from '@/adapters';
import { api, type CodeVerification } from '@/api';
import { getAuthorizationHeaders } from '@/api/http-client';

import { sessionEnded, sessionStarted } from '../actions';
import { selectSessionToken } from './selectors';
import { sessionNotFound } from './slice';
import { restoreCache } from '../cache/thunks';
import type { AppThunk } from '../types';

/** Rejects with an ApiError if the server refuses the code. */
export function signIn(codeVerification: CodeVerification): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    const request = api.endpoints.verifyCode.initiate({ codeVerification }, { track: false });
    const session = await dispatch(request).unwrap();
    await tokenStore.write(session.token);
    dispatch(sessionStarted(session));
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    // A read error is not a sign-out: nothing is erased, and the next foregrounding reads again.
    const token = await tokenStore.read().catch(() => null);
    if (token === null) {
      dispatch(sessionNotFound());
      return;
    }
    const user = await dispatch(restoreCache());
    if (selectSessionToken(getState()) === null) {
      dispatch(sessionStarted({ token, user }));
    }
  };
}

/** Ends the session on the phone at once. The server learns of it as soon as it is reachable. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { signedOutTokenStore }) => {
    const token = selectSessionToken(getState());
    if (token !== null) {
      await signedOutTokenStore.write(token).finally(() => dispatch(sessionEnded()));
    }
  };
}

/** Until the server has revoked a session, it keeps pushing that user's alarms to this phone. */
export async function revokeSignedOutToken({
  httpClient,
  signedOutTokenStore,
}: Adapters): Promise<void> {
  const token = await signedOutTokenStore.read();
  if (token === null) {
    return;
  }
  await httpClient.post('/auth/signout', undefined, {
    headers: getAuthorizationHeaders(token),
    validateStatus: (status) => status < 300 || status === 401,
  });
  await signedOutTokenStore.clear();
}
