import { isAnyOf, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';

import { api, REFETCH_OPTIONS } from '@/api';
import { isApiError } from '@/api/errors';

import { appForegrounded, sessionEnded, socketReady } from '../actions';
import { selectSessionStatus, selectSessionToken } from './selectors';
import { sessionNotFound } from './slice';
import { restoreSession, revokeSignedOutToken } from './thunks';
import { reconnectRequested, socketRefused } from '../connection/slice';
import type { AppStartListening, RootState } from '../types';

function isSessionRejected(action: UnknownAction, state: RootState): boolean {
  return (
    isRejectedWithValue(action) &&
    isApiError(action.payload) &&
    action.payload.code === 'unauthorized' &&
    selectSessionToken(state) !== null
  );
}

export function startSessionListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state) =>
      isSessionRejected(action, state) || api.endpoints.deleteAccount.matchFulfilled(action),
    effect(_action, { dispatch }) {
      dispatch(sessionEnded());
    },
  });

  startListening({
    actionCreator: sessionEnded,
    async effect(_action, { dispatch, extra }) {
      dispatch(api.util.resetApiState());
      await extra.tokenStore.clear();
    },
  });

  // After a refusal, this request tells a revoked session (401) from a temporary server fault.
  startListening({
    matcher: isAnyOf(socketReady, socketRefused),
    async effect(_action, { dispatch }) {
      await dispatch(api.endpoints.getAccount.initiate(undefined, REFETCH_OPTIONS));
    },
  });

  startListening({
    actionCreator: appForegrounded,
    async effect(_action, { dispatch, getState }) {
      if (selectSessionStatus(getState()) === 'signedOut') {
        await dispatch(restoreSession());
      }
    },
  });

  startListening({
    matcher: isAnyOf(sessionEnded, sessionNotFound, reconnectRequested, socketReady),
    // After a failure the token stays stored, and the next of these actions tries again.
    effect: (_action, { extra }) => revokeSignedOutToken(extra).catch(() => undefined),
  });
}
