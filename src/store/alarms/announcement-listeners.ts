import type { PushMessage } from '@/adapters/push-message';
import { claimAnnouncements, clearAnnouncements } from '@/database/announcements';

import {
  alarmReceived,
  appBackgrounded,
  eventReceived,
  sessionEnded,
  sessionStarted,
} from '../actions';
import { selectAreDevicesLoaded, selectDeviceDetails } from '../devices/selectors';
import { selectSessionToken } from '../session/selectors';
import type { AppStartListening, AppThunk } from '../types';
import { createAlarmMessage } from './alarm-message';
import { announceMessage } from './announce-message';
import {
  isMessageDelivered,
  messageAnnounced,
  messageOpened,
  type Announcement,
} from './announcements-slice';
import { selectHasAudibleAnnouncement, selectIsSoundOn } from './selectors';

export const SOUND_TIMEOUT_MS = 30_000;

/** Announces `message` unless another path has already delivered it. */
function announceOnce(message: Announcement): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const sessionToken = selectSessionToken(getState());
    // A reminder has its alarm's event id, but must sound again.
    const id = (message.kind === 'alarm' && message.eventId) || message.notificationId;
    // If the database fails, an alarm that sounds twice is better than a silent one.
    const newIds = await claimAnnouncements(database, [id]).catch(() => [id]);
    if (newIds.length > 0 && selectSessionToken(getState()) === sessionToken) {
      await dispatch(announceMessage(message));
    }
  };
}

function announcePush(message: PushMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A push for an unlisted device was sent before a sign-out or before access was lost.
    const isUnlisted =
      message.serial !== null &&
      selectAreDevicesLoaded(getState()) &&
      !selectDeviceDetails(getState(), message.serial);
    if (!isUnlisted) {
      await dispatch(announceOnce(message));
    }
  };
}

function startDeliveryListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: alarmReceived,
    async effect({ payload: event }, { dispatch, getState }) {
      const device = selectDeviceDetails(getState(), event.deviceId);
      // A short alarm arrives cleared. That of a `change` rule is created so, and has not ended.
      const isCleared = event.clearedAt !== null && event.clearedAt !== event.at;
      await dispatch(announceOnce({ ...createAlarmMessage(event, device?.name), isCleared }));
    },
  });

  startListening({
    actionCreator: sessionStarted,
    async effect(_action, { condition, dispatch, extra }) {
      const unsubscribePushes = extra.pushGateway.onAlarm((message) => {
        void dispatch(announcePush(message));
      });
      const unsubscribeTaps = extra.notificationCenter.onOpen((message) => {
        dispatch(messageOpened(message));
      });
      await condition(sessionEnded.match);
      unsubscribePushes();
      unsubscribeTaps();
      await Promise.all([
        clearAnnouncements(extra.database),
        extra.notificationCenter.dismissAll(),
      ]);
    },
  });

  // The user has seen the alarm of a tapped notification or a reminder, so no catch-up repeats it.
  startListening({
    matcher: isMessageDelivered,
    async effect({ payload: { eventId } }, { extra }) {
      await claimAnnouncements(extra.database, eventId === null ? [] : [eventId]);
    },
  });

  startListening({
    actionCreator: eventReceived,
    async effect({ payload: event }, { extra }) {
      if (event.severity !== null && event.ackAt !== null) {
        await extra.notificationCenter.dismiss(event.id);
      }
    },
  });
}

function startSoundListener(startListening: AppStartListening): void {
  startListening({
    actionCreator: messageAnnounced,
    async effect({ payload }, { cancelActiveListeners, condition, extra, getState }) {
      if (!payload.sound || !selectIsSoundOn(getState())) {
        return;
      }
      cancelActiveListeners();
      await Promise.all([
        extra.alarmAudio.start(),
        condition(
          (action, state) => appBackgrounded.match(action) || !selectHasAudibleAnnouncement(state),
          SOUND_TIMEOUT_MS,
        ),
      ]);
      extra.alarmAudio.stop();
    },
  });
}

export function startAnnouncementListeners(startListening: AppStartListening): void {
  startDeliveryListeners(startListening);
  startSoundListener(startListening);
}
