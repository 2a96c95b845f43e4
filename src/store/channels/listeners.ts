import { isAnyOf, isFulfilled, isRejected, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { api, type Channel } from '@/api';

import { channelReceived } from '../actions';
import type { AppStartListening } from '../types';
import { selectChannels } from './selectors';

const { listChannels, updateChannels } = api.endpoints;

const isChannelRequest = isAnyOf(listChannels.matchPending, updateChannels.matchPending);

function isResponseTo(action: UnknownAction, requestId: string): boolean {
  return (isFulfilled(action) || isRejected(action)) && action.meta.requestId === requestId;
}

/**
 * Channels carry no version. If `channel.updated` arrives during a request and the response differs
 * from it, either may be the newer one, so the channels are fetched again.
 */
export function startChannelListeners(startListening: AppStartListening): void {
  startListening({
    predicate: isChannelRequest,
    async effect({ meta }, { condition, dispatch, getState }) {
      const { serial } = meta.arg.originalArgs;
      const updates: Channel[] = [];
      await condition((action) => {
        if (channelReceived.match(action) && action.payload.deviceId === serial) {
          updates.push(action.payload);
        }
        return isResponseTo(action, meta.requestId);
      });
      const channels = selectChannels(getState(), serial) ?? [];
      if (updates.some((update) => !channels.some((channel) => shallowEqual(channel, update)))) {
        dispatch(api.util.invalidateTags([{ type: 'Channels', id: serial }]));
      }
    },
  });
}
