import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Adapters } from '@/adapters';
import { api } from '@/api';

import { appBackgrounded, appForegrounded } from './actions';
import { startAlarmListeners } from './alarms';
import { startCacheListeners } from './cache/listeners';
import { startCalendarListener } from './calendar/listeners';
import { startChannelListeners } from './channels/listeners';
import { startCommandListeners } from './commands/listeners';
import { startConnectionListeners } from './connection/listeners';
import { reconnectRequested } from './connection/slice';
import { startDeviceListeners } from './devices/listeners';
import { rootReducer } from './root-reducer';
import { startSessionListeners } from './session/listeners';
import { restoreSession } from './session/thunks';
import type { AppDispatch, AppThunk, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(adapters: Adapters): AppStore {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch, Adapters>(
    {
      extra: adapters,
    },
  );
  startSessionListeners(startListening);
  startCalendarListener(startListening);
  startConnectionListeners(startListening);
  startDeviceListeners(startListening);
  startChannelListeners(startListening);
  startCommandListeners(startListening);
  startCacheListeners(startListening, adapters.database);
  startAlarmListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        // Both checks walk the whole state on each action, which is too slow for live reports.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(api.middleware),
    // Auto-batching would show a response one frame later than the socket events that follow it.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: false }),
  });
}

/** Restores the session and follows the phone's state for the life of the process. */
export function startApp(): AppThunk {
  return (dispatch, _getState, { appLifecycle, networkMonitor }) => {
    appLifecycle.subscribe((isForeground) => {
      dispatch(isForeground ? appForegrounded() : appBackgrounded());
    });
    networkMonitor.subscribe(() => dispatch(reconnectRequested()));
    void dispatch(restoreSession());
  };
}
