import { isAnyOf } from '@reduxjs/toolkit';
import { startOfToday } from 'date-fns/startOfToday';

import { selectTodayMs } from './selectors';
import { dayChanged } from './slice';
import { appForegrounded } from '../actions';
import { heartbeatReceived, socketClosed } from '../connection/slice';
import type { AppStartListening } from '../types';

export function startCalendarListener(startListening: AppStartListening): void {
  startListening({
    // A timer would stop while the phone sleeps. Heartbeats or failed attempts come every few seconds.
    matcher: isAnyOf(appForegrounded, heartbeatReceived, socketClosed),
    effect(_action, { dispatch, getState }) {
      const todayMs = startOfToday().getTime();
      if (todayMs !== selectTodayMs(getState())) {
        dispatch(dayChanged(todayMs));
      }
    },
  });
}
