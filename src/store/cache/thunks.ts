import { z } from 'zod';

import { api, type User } from '@/api';
import { readCacheEntries } from '@/database/cache-entries';

import { selectChannels } from '../channels/selectors';
import { channelsRestored } from '../channels/slice';
import { lastSyncRestored } from '../connection/slice';
import { selectDetailsByName } from '../devices/selectors';
import { devicesRestored } from '../devices/slice';
import { eventListsRestored } from '../events/slice';
import type { AppThunk } from '../types';
import { channelListSchema, deviceListSchema, eventWindowSchema, userSchema } from './schemas';

const MAX_PREFETCHED_DASHBOARD_COUNT = 20;

/** Loads the cached data into the store, and resolves to the user whom it belongs to. */
export function restoreCache(): AppThunk<Promise<User | null>> {
  return async (dispatch, _getState, { database }) => {
    try {
      const [[user], syncTimes, [devices], channelLists, eventWindows] = await Promise.all([
        readCacheEntries(database, 'user', userSchema),
        readCacheEntries(database, 'lastSyncedAtMs', z.number()),
        readCacheEntries(database, 'devices', deviceListSchema),
        readCacheEntries(database, 'channels:', channelListSchema),
        readCacheEntries(database, 'events:', eventWindowSchema),
      ]);
      // Without the device list, lost access to the other entries could not be detected.
      if (devices) {
        dispatch(devicesRestored(devices));
        syncTimes.forEach((syncTime) => dispatch(lastSyncRestored(syncTime)));
        channelLists.forEach((channels) => dispatch(channelsRestored(channels)));
        dispatch(eventListsRestored(eventWindows));
      }
      return user ?? null;
    } catch (error) {
      // The server has all of this data, so the app starts without it.
      console.warn('Reading the offline cache failed', error);
      return null;
    }
  };
}

/** Makes dashboards available offline before their first visit. Stops at the first failure. */
export function prefetchChannels(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const missingDevices = selectDetailsByName(getState())
      .slice(0, MAX_PREFETCHED_DASHBOARD_COUNT)
      .filter(({ serial }) => !selectChannels(getState(), serial));
    for (const { serial } of missingDevices) {
      const request = api.endpoints.listChannels.initiate({ serial }, { subscribe: false });
      if (!(await dispatch(request)).isSuccess) {
        return;
      }
    }
  };
}
