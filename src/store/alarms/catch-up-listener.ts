import { isAnyOf, nanoid } from '@reduxjs/toolkit';

import type { PushMessage } from '@/adapters/push-message';
import { api, type Event } from '@/api';

import { sessionEnded, syncCompleted } from '../actions';
import { selectIsLive } from '../connection/selectors';
import { selectDeviceDetails } from '../devices/selectors';
import type { AppStartListening, AppThunk } from '../types';
import { createAlarmMessage } from './alarm-message';
import { announceMessage } from './announce-message';
import { announcementsExpired } from './announcements-slice';
import { ACTIVE_ALARMS_QUERY, claimMissedAlarms } from './missed-alarms';
import { selectAnnouncements } from './selectors';

export const CATCH_UP_RETRY_DELAY_MS = 15_000;

/** Resolves to undefined if the request fails. */
function fetchActiveAlarms(): AppThunk<Promise<Event[] | undefined>> {
  return async (dispatch) => {
    // With a unique cache key, RTK Query never joins a request from before the reconnect.
    const query = { ...ACTIVE_ALARMS_QUERY, requestId: nanoid() };
    const { data } = await dispatch(api.endpoints.listAlarms.initiate(query, { subscribe: false }));
    return data?.items;
  };
}

/** Info events and test alarms are never active, so `activeAlarms` says nothing about them. */
function listAcknowledgedIds(messages: PushMessage[], activeAlarms: Event[]): string[] {
  return messages
    .filter(({ severity, eventId }) => severity === 'alarm' && eventId !== null)
    .filter(({ eventId }) => !activeAlarms.some(({ id, ackAt }) => id === eventId && !ackAt))
    .map(({ notificationId }) => notificationId);
}

/** After each connection, applies the alarms and acknowledgements that the socket has missed. */
export function startCatchUpListener(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(syncCompleted, sessionEnded),
    async effect(action, { cancelActiveListeners, condition, dispatch, extra, getState, pause }) {
      if (sessionEnded.match(action)) {
        cancelActiveListeners();
        return;
      }
      const earlierAnnouncements = selectAnnouncements(getState());
      let activeAlarms = await pause(dispatch(fetchActiveAlarms()));
      while (!activeAlarms) {
        // Once the connection is lost, the next one starts its own catch-up.
        if (await condition((_action, state) => !selectIsLive(state), CATCH_UP_RETRY_DELAY_MS)) {
          return;
        }
        activeAlarms = await pause(dispatch(fetchActiveAlarms()));
      }
      dispatch(announcementsExpired(listAcknowledgedIds(earlierAnnouncements, activeAlarms)));
      // If the claim fails, every unacknowledged alarm counts as missed, so that none stays silent.
      const claim = claimMissedAlarms(extra, activeAlarms).catch(() =>
        activeAlarms.filter(({ ackAt }) => ackAt === null),
      );
      for (const event of (await pause(claim)).reverse()) {
        const device = selectDeviceDetails(getState(), event.deviceId);
        await pause(dispatch(announceMessage(createAlarmMessage(event, device?.name))));
      }
    },
  });
}
