import { createSelector } from '@reduxjs/toolkit';

import type { NotificationPermission } from '@/adapters/notification-center';
import type { PushMessage } from '@/adapters/push-message';

import { selectDetailsByName, selectDeviceDetails } from '../devices/selectors';
import type { RootState } from '../types';
import type { Announcement } from './announcements-slice';

export function selectAnnouncements(state: RootState): Announcement[] {
  return state.announcements.items;
}

export function selectOpenedMessage(state: RootState): PushMessage | null {
  return state.announcements.openedMessage;
}

export function selectIsSoundOn(state: RootState): boolean {
  return state.push.isSoundOn;
}

export function selectHasAudibleAnnouncement(state: RootState): boolean {
  return selectIsSoundOn(state) && selectAnnouncements(state).some(({ sound }) => sound);
}

export function selectPermission(state: RootState): NotificationPermission | null {
  return state.push.permission;
}

export function selectHasRegistrationFailed(state: RootState): boolean {
  return state.push.hasRegistrationFailed;
}

/** The request is made once a sign-in, when there is a device that could raise an alarm. */
export function selectShouldExplainPermission(state: RootState): boolean {
  return (
    selectPermission(state) === 'requestable' &&
    !state.push.isPermissionSheetAnswered &&
    selectDetailsByName(state).length > 0
  );
}

/** Follows the assigned role: network-pair mode restricts commands, not acknowledgements. */
export function selectCanAcknowledge(state: RootState, serial: string): boolean {
  const role = selectDeviceDetails(state, serial)?.assignedRole;
  return role === 'owner' || role === 'operator';
}

export const selectUnacknowledgedAlarmCount = createSelector([selectDetailsByName], (devices) =>
  devices.reduce((count, device) => count + device.unacknowledgedAlarmCount, 0),
);
