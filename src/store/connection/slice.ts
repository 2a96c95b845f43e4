import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { appBackgrounded, commandReceived, socketReady, syncCompleted } from '../actions';

interface ConnectionState {
  /** `connecting` is a short interval that is not yet worth a banner. Only `live` data is current. */
  status: 'connecting' | 'live' | 'offline';
  /** Server time minus `performance.now()`. Transit delay makes it err early, never late. */
  clockOffsetMs: number | null;
  /** The server time at which the data was last known to be current. */
  lastSyncedAtMs: number | null;
}

const initialState: ConnectionState = {
  status: 'connecting',
  clockOffsetMs: null,
  lastSyncedAtMs: null,
};

export const reconnectRequested = createAction('connection/reconnectRequested');
export const socketRefused = createAction('connection/socketRefused');
export const socketClosed = createAction('connection/socketClosed');
/** The socket is open, but a request for data that it announced has failed. */
export const refetchFailed = createAction('connection/refetchFailed');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionDelayed(state) {
      state.status = 'offline';
    },
    heartbeatReceived(state, { payload: serverTimeMs }: PayloadAction<number>) {
      if (state.status === 'live') {
        state.lastSyncedAtMs = serverTimeMs;
      }
    },
    lastSyncRestored(state, { payload }: PayloadAction<number>) {
      state.lastSyncedAtMs ??= payload;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(socketReady, (state, { payload, meta }) => {
        state.clockOffsetMs = Date.parse(payload.serverTime) - meta.receivedAtMs;
      })
      // If `ready` was delayed in transit, every command would expire early until the next one.
      .addCase(commandReceived, (state, { payload, meta }) => {
        const offsetMs = Date.parse(payload.sentAt) - meta.receivedAtMs;
        state.clockOffsetMs = Math.max(state.clockOffsetMs ?? offsetMs, offsetMs);
      })
      .addCase(syncCompleted, (state, { payload: serverTimeMs }) => {
        state.status = 'live';
        state.lastSyncedAtMs = serverTimeMs;
      })
      .addMatcher(isAnyOf(appBackgrounded, reconnectRequested), (state) => {
        if (state.status === 'live') {
          state.status = 'connecting';
        }
      })
      .addMatcher(isAnyOf(socketClosed, refetchFailed), (state) => {
        state.status = 'offline';
      });
  },
});

export const { connectionDelayed, heartbeatReceived, lastSyncRestored } = connectionSlice.actions;
