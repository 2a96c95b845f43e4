import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api, type User } from '@/api';

import { sessionEnded, sessionStarted } from '../actions';

interface SessionState {
  /** True from launch until the token store has answered. */
  isRestoring: boolean;
  token: string | null;
  /** Null while signed out, and after a launch without a cached user until the server answers. */
  user: User | null;
}

const initialState: SessionState = { isRestoring: true, token: null, user: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionNotFound(state) {
      state.isRestoring = false;
    },
  },
  extraReducers(builder) {
    const { getAccount, updateAccount } = api.endpoints;
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({ isRestoring: false, ...payload }))
      .addCase(sessionEnded, () => ({ ...initialState, isRestoring: false }))
      .addMatcher(
        isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
        (state, { payload }) => {
          state.user = payload;
        },
      );
  },
});

export const { sessionNotFound } = sessionSlice.actions;
