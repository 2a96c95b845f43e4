import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';

import type { Adapters } from '@/adapters';
import type { PushRegistration } from '@/adapters/push-gateway';
import { api } from '@/api';

import { appBackgrounded, appForegrounded, sessionEnded, syncCompleted } from '../actions';
import { selectSessionToken } from '../session/selectors';
import type { AppDispatch, AppStartListening, AppThunk, RootState } from '../types';
import {
  localSettingsLoaded,
  permissionRead,
  pushTokenIssued,
  registrationFailed,
  registrationRequested,
  registrationSucceeded,
  soundSwitched,
} from './push-slice';
import { selectIsSoundOn } from './selectors';

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, Adapters>;

/** After this time a registration is shown as failed. It still counts if it completes later. */
export const REGISTRATION_TIMEOUT_MS = 10_000;
export const INITIAL_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

const restartsRegistration = isAnyOf(
  localSettingsLoaded,
  soundSwitched,
  registrationRequested,
  appForegrounded,
  syncCompleted,
  sessionEnded,
);

/** Null deletes the token, and the server then sends this user's alarms by email. */
function updateServerToken(registration: PushRegistration | null): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    if (!registration) {
      return dispatch(
        api.endpoints.unregisterPushToken.initiate(undefined, { track: false }),
      ).unwrap();
    }
    const pushToken = { ...registration, soundOn: selectIsSoundOn(getState()) };
    return dispatch(
      api.endpoints.registerPushToken.initiate({ pushToken }, { track: false }),
    ).unwrap();
  };
}

async function registerPhone({ dispatch, extra, pause }: ListenerApi): Promise<void> {
  const permission = await pause(extra.notificationCenter.getPermission());
  dispatch(permissionRead(permission));
  const registration =
    permission === 'granted' ? await pause(extra.pushGateway.requestToken()) : null;
  if (registration) {
    dispatch(pushTokenIssued(registration.token));
    await pause(extra.pushGateway.register(registration.token));
  }
  // The request of a cancelled registration could otherwise reach the server after this one.
  await pause(Promise.all(dispatch(api.util.getRunningMutationsThunk())));
  await pause(dispatch(updateServerToken(registration)));
}

/** Resolves to whether the attempt succeeded. */
async function attemptRegistration(listenerApi: ListenerApi): Promise<boolean> {
  const { dispatch, throwIfCancelled } = listenerApi;
  const timer = setTimeout(() => dispatch(registrationFailed()), REGISTRATION_TIMEOUT_MS);
  const hasSucceeded = await registerPhone(listenerApi).then(
    () => true,
    () => false,
  );
  clearTimeout(timer);
  throwIfCancelled();
  dispatch(hasSucceeded ? registrationSucceeded() : registrationFailed());
  return hasSucceeded;
}

/** Keeps the server's push token in step with the permission, the system and the sound switch. */
export function startRegistrationListener(startListening: AppStartListening): void {
  startListening({
    matcher: restartsRegistration,
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (selectSessionToken(listenerApi.getState()) === null) {
        return;
      }
      let retryDelayMs = INITIAL_RETRY_DELAY_MS;
      while (!(await attemptRegistration(listenerApi))) {
        const isBackgrounded = await listenerApi.condition(appBackgrounded.match, retryDelayMs);
        if (isBackgrounded) {
          return;
        }
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      }
    },
  });
}
