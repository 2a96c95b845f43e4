import { api, REFETCH_OPTIONS, type Device } from '@/api';
import { isApiError } from '@/api/errors';

import { deviceRemoved } from '../actions';
import { reportsTimedOut } from './slice';
import { getServerTime, selectIsLive } from '../connection/selectors';
import { reconnectRequested, refetchFailed } from '../connection/slice';
import type { AppThunk } from '../types';

export const OFFLINE_AFTER_MS = 60_000;

/** A device that was added after `requestedAtMs` cannot be in `listedDevices`, and stays. */
function removeUnlistedDevices(listedDevices: Device[], requestedAtMs: number): AppThunk {
  return (dispatch, getState) => {
    const { details, updatedAtMs } = getState().devices;
    const listedSerials = new Set(listedDevices.map((device) => device.serial));
    Object.keys(details)
      .filter((serial) => !listedSerials.has(serial) && (updatedAtMs[serial] ?? 0) <= requestedAtMs)
      .forEach((serial) => dispatch(deviceRemoved(serial)));
  };
}

/** Resolves to whether the list was fetched. */
export function fetchDevices(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    // RTK Query would join a running request, whose response may predate this call.
    const runningRequest = dispatch(api.util.getRunningQueryThunk('listDevices', undefined));
    runningRequest?.abort();
    await runningRequest;

    const requestedAtMs = performance.now();
    const result = await dispatch(api.endpoints.listDevices.initiate(undefined, REFETCH_OPTIONS));
    if (result.isSuccess) {
      dispatch(removeUnlistedDevices(result.data, requestedAtMs));
    }
    return result.isSuccess;
  };
}

/** What a pull to refresh or a tap on Retry does. */
export function refreshDevices(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsLive(getState())) {
      await dispatch(fetchDevices());
    } else {
      dispatch(reconnectRequested());
    }
  };
}

/** Calls that arrive during a request share one further request after it. */
export function refetchDevice(serial: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(api.util.getRunningQueryThunk('getDevice', { serial }));
    const { error } = await dispatch(api.endpoints.getDevice.initiate({ serial }, REFETCH_OPTIONS));
    if (isApiError(error) && error.code !== 'deviceNotFound' && selectIsLive(getState())) {
      dispatch(refetchFailed());
    }
  };
}

export function markSilentDevicesOffline(): AppThunk {
  return (dispatch, getState) => {
    const cutoffMs = getServerTime(getState()) - OFFLINE_AFTER_MS;
    const silentStates = Object.values(getState().devices.states).filter(
      ({ online, lastSeenAt }) =>
        online && lastSeenAt !== null && Date.parse(lastSeenAt) <= cutoffMs,
    );
    if (silentStates.length > 0) {
      dispatch(reportsTimedOut(silentStates));
    }
  };
}
