import { isRejectedWithValue, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api';
import type { ApiError } from '@/api/errors';

import { selectChannels } from './channels/selectors';
import { selectAreDevicesLoaded } from './devices/selectors';
import type { RootState } from './types';

interface FailedQuery {
  endpointName: keyof typeof api.endpoints;
  queryCacheKey: string;
  originalArgs?: { serial?: string; requestId?: string };
}

type QueryFailure = PayloadAction<ApiError, string, { arg: FailedQuery }>;

export function isQueryFailure(action: unknown): action is QueryFailure {
  return isRejectedWithValue(action) && action.type === `${api.reducerPath}/executeQuery/rejected`;
}

/** Whether the store still holds an earlier result of the query. */
export function selectHasEarlierResult(state: RootState, query: FailedQuery): boolean {
  const { serial = '', requestId = '' } = query.originalArgs ?? {};
  switch (query.endpointName) {
    case 'listDevices':
    case 'getDevice':
      return selectAreDevicesLoaded(state);
    case 'listChannels':
      return selectChannels(state, serial) !== undefined;
    case 'listEvents':
    case 'listAlarms':
      return state.eventLists.some(
        (list) => list.request?.id === requestId && list.window !== undefined,
      );
    default:
      return state.api.queries[query.queryCacheKey]?.data !== undefined;
  }
}
