import { weakMapMemoize } from '@reduxjs/toolkit';

import { selectLastSyncedAtMs } from '../connection/selectors';
import { selectAreDevicesLoaded, selectDeviceDetails, selectDevices } from '../devices/selectors';
import { truncateWindow } from '../events/event-window';
import { selectCurrentUser, selectSessionToken } from '../session/selectors';
import type { RootState } from '../types';

export const MAX_CACHED_DASHBOARD_COUNT = 50;
export const MAX_CACHED_EVENT_COUNT = 100;

type CacheEntry = [key: string, value: unknown];

const truncateWindowOnce = weakMapMemoize(truncateWindow);

function selectChannelEntries(state: RootState): CacheEntry[] {
  // A response that was in transit can restore the channels of a removed device.
  return Object.entries(state.channels)
    .filter(([serial]) => selectDeviceDetails(state, serial))
    .sort(([, first], [, second]) => first.fetchedAtMs - second.fetchedAtMs)
    .slice(-MAX_CACHED_DASHBOARD_COUNT)
    .map(([serial, { channels }]) => [`channels:${serial}`, channels]);
}

function selectEventEntries(state: RootState): CacheEntry[] {
  return state.eventLists.flatMap(({ key, window }): CacheEntry[] =>
    window ? [[`events:${key}`, truncateWindowOnce(window, MAX_CACHED_EVENT_COUNT)]] : [],
  );
}

/** Everything that the cache should hold. A value that is unchanged keeps its reference. */
export function selectCacheEntries(state: RootState): Map<string, unknown> {
  if (selectSessionToken(state) === null || !selectAreDevicesLoaded(state)) {
    return new Map();
  }
  return new Map([
    ['user', selectCurrentUser(state)],
    ['devices', selectDevices(state)],
    ...selectChannelEntries(state),
    ...selectEventEntries(state),
    // Last, so that an interrupted save never makes older entries look newer than they are.
    ['lastSyncedAtMs', selectLastSyncedAtMs(state)],
  ]);
}
