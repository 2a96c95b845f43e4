import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Channel } from '@/api';
import { findChannel } from '@/constants/channels';

import { channelReceived, deviceRemoved, socketReady } from '../actions';

interface DeviceChannels {
  channels: Channel[];
  /** False for channels from the cache or an earlier connection: their `critical` may be outdated. */
  isCurrent: boolean;
  /** Epoch milliseconds; 0 for channels from the cache. */
  fetchedAtMs: number;
}

type ChannelsState = Record<string, DeviceChannels>;

const initialState: ChannelsState = {};

function storeChannel(state: ChannelsState, channel: Channel): void {
  const stored = findChannel(state[channel.deviceId]?.channels ?? [], channel);
  if (stored) {
    Object.assign(stored, channel);
  }
}

export const channelsSlice = createSlice({
  name: 'channels',
  initialState,
  reducers: {
    channelsRestored(state, { payload: channels }: PayloadAction<Channel[]>) {
      if (channels[0]) {
        state[channels[0].deviceId] ??= { channels, isCurrent: false, fetchedAtMs: 0 };
      }
    },
  },
  extraReducers(builder) {
    builder
      .addCase(socketReady, (state) => {
        Object.values(state).forEach((entry) => {
          entry.isCurrent = false;
        });
      })
      .addCase(channelReceived, (state, { payload }) => storeChannel(state, payload))
      .addCase(deviceRemoved, (state, { payload: serial }) => {
        delete state[serial];
      })
      .addMatcher(api.endpoints.listChannels.matchFulfilled, (state, { payload, meta }) => {
        const { serial } = meta.arg.originalArgs;
        state[serial] = {
          channels: payload,
          isCurrent: true,
          fetchedAtMs: meta.fulfilledTimeStamp,
        };
      })
      .addMatcher(api.endpoints.updateChannels.matchFulfilled, (state, { payload, meta }) => {
        const { channelUpdateList } = meta.arg.originalArgs;
        payload
          .filter((channel) => findChannel(channelUpdateList, channel))
          .forEach((channel) => storeChannel(state, channel));
      });
  },
});

export const { channelsRestored } = channelsSlice.actions;
