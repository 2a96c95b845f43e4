import { z } from 'zod';

import type { User } from '@/api';
import { readCacheEntries } from '@/database/cache-entries';

import { channelsRestored } from '../channels/slice';
import { lastSyncRestored } from '../connection/slice';
import { devicesRestored } from '../devices/slice';
import { eventListsRestored } from '../events/slice';
import type { AppThunk } from '../types';
import { channelListSchema, deviceListSchema, eventWindowSchema, userSchema } from './schemas';

/** Loads the cached data into the store, and resolves to the user whom it belongs to. */
export function restoreCache(): AppThunk<Promise<User | null>> {
  return async (dispatch, _getState, { database }) => {
    try {
      const [users, syncTimes, deviceLists, channelLists, eventWindows] = await Promise.all([
        readCacheEntries(database, 'user', userSchema),
        readCacheEntries(database, 'lastSyncedAtMs', z.number()),
        readCacheEntries(database, 'devices', deviceListSchema),
        readCacheEntries(database, 'channels:', channelListSchema),
        readCacheEntries(database, 'events:', eventWindowSchema),
      ]);
      syncTimes.forEach((syncTime) => dispatch(lastSyncRestored(syncTime)));
      deviceLists.forEach((devices) => dispatch(devicesRestored(devices)));
      channelLists.forEach((channels) => dispatch(channelsRestored(channels)));
      dispatch(eventListsRestored(eventWindows));
      return users[0] ?? null;
    } catch (error) {
      // The server has all of this data, so the app starts without it.
      console.warn('Reading the offline cache failed', error);
      return null;
    }
  };
}
