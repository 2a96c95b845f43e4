import type { AppStartListening } from '../types';
import { startAnnouncementListeners } from './announcement-listeners';
import { announcementsSlice } from './announcements-slice';
import { startCatchUpListener } from './catch-up-listener';
import { startPushListeners } from './push-listeners';
import { pushSlice } from './push-slice';
import { startRegistrationListener } from './registration-listener';

export const alarmReducers = {
  announcements: announcementsSlice.reducer,
  push: pushSlice.reducer,
};

export function startAlarmListeners(startListening: AppStartListening): void {
  startAnnouncementListeners(startListening);
  startCatchUpListener(startListening);
  startPushListeners(startListening);
  startRegistrationListener(startListening);
}
