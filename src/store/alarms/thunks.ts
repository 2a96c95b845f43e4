import { api, REFETCH_OPTIONS, type Delivery } from '@/api';

import type { AppThunk } from '../types';
import { permissionSheetAnswered, registrationRequested } from './push-slice';
import { selectPermission } from './selectors';

/** The server's limit for one request. */
const MAX_ACKNOWLEDGEMENT_COUNT = 500;
const POLL_INTERVAL_MS = 1000;
const MAX_POLL_COUNT = 20;

/** Shows the system's prompt while that is possible, and the system settings otherwise. */
export function changePermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notificationCenter, systemSettings }) => {
    dispatch(permissionSheetAnswered());
    if (selectPermission(getState()) === 'requestable') {
      await notificationCenter.requestPermission();
    } else {
      await systemSettings.open();
    }
    dispatch(registrationRequested());
  };
}

/** Rejects with an ApiError. */
export function acknowledgeAlarm(eventId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(api.endpoints.acknowledgeAlarm.initiate({ eventId }, { track: false })).unwrap();
  };
}

/** Rejects with an ApiError. */
export function acknowledgeAlarms(eventIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    for (let start = 0; start < eventIds.length; start += MAX_ACKNOWLEDGEMENT_COUNT) {
      const alarmAcknowledgement = {
        eventIds: eventIds.slice(start, start + MAX_ACKNOWLEDGEMENT_COUNT),
      };
      await dispatch(
        api.endpoints.acknowledgeAlarms.initiate({ alarmAcknowledgement }, { track: false }),
      ).unwrap();
    }
  };
}

/** Resolves once the server has an outcome, or with a pending delivery after the last poll. */
export function sendTestAlarm(): AppThunk<Promise<Delivery>> {
  return async (dispatch) => {
    const { endpoints } = api;
    let delivery = await dispatch(
      endpoints.sendTestAlarm.initiate(undefined, { track: false }),
    ).unwrap();
    const query = { deliveryId: delivery.deliveryId };
    for (let count = 0; delivery.state === 'pending' && count < MAX_POLL_COUNT; count += 1) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      delivery = await dispatch(endpoints.getTestAlarm.initiate(query, REFETCH_OPTIONS)).unwrap();
    }
    return delivery;
  };
}
