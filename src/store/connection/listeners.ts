import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/api';

import {
  appBackgrounded,
  appForegrounded,
  sessionEnded,
  sessionStarted,
  socketReady,
  syncCompleted,
} from '../actions';
import { getServerTime, selectIsLive, selectIsOffline } from './selectors';
import { connectionDelayed, reconnectRequested, refetchFailed, socketClosed } from './slice';
import { openSocket } from './thunks';
import { expirePendingCommands } from '../commands/thunks';
import { fetchDevices, markSilentDevicesOffline } from '../devices/thunks';
import { selectSessionToken } from '../session/selectors';
import type { AppStartListening } from '../types';

const OFFLINE_BANNER_DELAY_MS = 3000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
const DEADLINE_CHECK_INTERVAL_MS = 1000;

const replacesSocket = isAnyOf(
  sessionStarted,
  sessionEnded,
  appForegrounded,
  appBackgrounded,
  reconnectRequested,
);

/** The socket is open only while a user is signed in and the app is in the foreground. */
function startSocketListener(startListening: AppStartListening): void {
  startListening({
    matcher: replacesSocket,
    async effect(action, { cancelActiveListeners, condition, dispatch, getState, extra }) {
      cancelActiveListeners();
      const token = selectSessionToken(getState());
      if (token === null || appBackgrounded.match(action) || !extra.appLifecycle.isForeground()) {
        extra.socketClient.disconnect();
        return;
      }
      dispatch(openSocket(token));
      const hasSettled = await condition(
        (_action, state) => selectIsLive(state) || selectIsOffline(state),
        OFFLINE_BANNER_DELAY_MS,
      );
      if (!hasSettled) {
        dispatch(connectionDelayed());
      }
    },
  });
}

/** Data becomes live once it has been fetched after `ready`, with the same socket still open. */
function startSyncListener(startListening: AppStartListening): void {
  const startsSync = isAnyOf(socketReady, refetchFailed);
  startListening({
    matcher: isAnyOf(startsSync, replacesSocket, socketClosed),
    async effect(action, { cancelActiveListeners, delay, dispatch, getState, pause }) {
      cancelActiveListeners();
      if (!startsSync(action)) {
        return;
      }
      dispatch(api.util.invalidateTags(['Settings', 'Channels', 'Snapshot']));
      let retryDelayMs = INITIAL_RETRY_DELAY_MS;
      while (!(await pause(dispatch(fetchDevices())))) {
        dispatch(connectionDelayed());
        await delay(retryDelayMs);
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      }
      dispatch(syncCompleted(getServerTime(getState())));
    },
  });
}

/** Applies the server's deadlines on the phone too, in case no gateway is left to announce them. */
function startDeadlineListener(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsLive(state) !== selectIsLive(previousState),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      while (selectIsLive(getState())) {
        dispatch(markSilentDevicesOffline());
        dispatch(expirePendingCommands());
        await delay(DEADLINE_CHECK_INTERVAL_MS);
      }
    },
  });
}

export function startConnectionListeners(startListening: AppStartListening): void {
  startSocketListener(startListening);
  startSyncListener(startListening);
  startDeadlineListener(startListening);
}
