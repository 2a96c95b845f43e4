import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '@/api';
import { CacheWriter } from '@/database/cache-writer';
import type { Database } from '@/database/database';

import {
  appBackgrounded,
  deviceRemoved,
  sessionEnded,
  sessionStarted,
  syncCompleted,
} from '../actions';
import { selectCacheEntries } from './selectors';
import { prefetchChannels } from './thunks';
import { heartbeatReceived, socketClosed } from '../connection/slice';
import { pageReceived } from '../events/slice';
import { selectSessionStatus } from '../session/selectors';
import type { AppStartListening } from '../types';

export function startCacheListeners(startListening: AppStartListening, database: Database): void {
  const cacheWriter = new CacheWriter(database);
  startListening({
    // Live updates are saved with the next heartbeat, however many of them arrive.
    matcher: isAnyOf(
      heartbeatReceived,
      syncCompleted,
      pageReceived,
      api.endpoints.listChannels.matchFulfilled,
      api.endpoints.updateAccount.matchFulfilled,
      socketClosed,
      appBackgrounded,
      deviceRemoved,
      sessionStarted,
      sessionEnded,
    ),
    async effect(_action, { getState }) {
      if (selectSessionStatus(getState()) !== 'restoring') {
        await cacheWriter.saveEntries(selectCacheEntries(getState()));
      }
    },
  });

  startListening({
    actionCreator: syncCompleted,
    effect: (_action, { dispatch }) => dispatch(prefetchChannels()),
  });

  startListening({
    matcher: isAnyOf(sessionEnded, deviceRemoved),
    effect: (_action, { extra }) => extra.fileSharer.deleteDownloads(),
  });
}
