import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/adapters/notification-center';
import type { LocalAlarmSettings } from '@/database/alarm-settings';

interface PushState extends LocalAlarmSettings {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  hasRegistrationFailed: boolean;
}

const initialState: PushState = {
  isSoundOn: true,
  // Keeps the sheet closed until the stored value is loaded.
  isPermissionSheetAnswered: true,
  permission: null,
  hasRegistrationFailed: false,
};

export const pushTokenIssued = createAction<string>('push/tokenIssued');

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    localSettingsLoaded: (state, { payload }: PayloadAction<LocalAlarmSettings>) => ({
      ...state,
      ...payload,
    }),
    soundSwitched(state, { payload }: PayloadAction<boolean>) {
      state.isSoundOn = payload;
    },
    permissionSheetAnswered(state) {
      state.isPermissionSheetAnswered = true;
    },
    permissionRead(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
    registrationRequested(state) {
      state.hasRegistrationFailed = false;
    },
    registrationSucceeded(state) {
      state.hasRegistrationFailed = false;
    },
    registrationFailed(state) {
      state.hasRegistrationFailed = true;
    },
  },
});

export const {
  localSettingsLoaded,
  soundSwitched,
  permissionSheetAnswered,
  permissionRead,
  registrationRequested,
  registrationSucceeded,
  registrationFailed,
} = pushSlice.actions;
