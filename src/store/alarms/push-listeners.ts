import { isAnyOf } from '@reduxjs/toolkit';

import {
  PERMISSION_SHEET_SETTING,
  readAlarmSettings,
  SOUND_SETTING,
} from '@/database/alarm-settings';
import { writeSetting } from '@/database/local-settings';

import { sessionEnded, sessionStarted } from '../actions';
import type { AppStartListening } from '../types';
import {
  localSettingsLoaded,
  permissionSheetAnswered,
  registrationRequested,
  soundSwitched,
} from './push-slice';

function startLifecycleListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect(_action, { condition, dispatch, extra: { pushGateway } }) {
      const unsubscribe = pushGateway.onTokenChange(() => dispatch(registrationRequested()));
      await condition(sessionEnded.match);
      unsubscribe();
      // This fails without a network. The sign-out request, which is retried, also drops the token.
      await pushGateway.unregister().catch(() => undefined);
    },
  });

  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: (action, { extra: { backgroundTask } }) =>
      sessionStarted.match(action) ? backgroundTask.schedule() : backgroundTask.cancel(),
  });
}

function startLocalSettingListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect(_action, { dispatch, extra: { database } }) {
      dispatch(localSettingsLoaded(await readAlarmSettings(database)));
    },
  });

  startListening({
    actionCreator: soundSwitched,
    effect: ({ payload }, { extra }) => writeSetting(extra.database, SOUND_SETTING, payload),
  });

  // The next user of the phone is asked again.
  startListening({
    matcher: isAnyOf(permissionSheetAnswered, sessionEnded),
    effect: (action, { extra }) =>
      writeSetting(extra.database, PERMISSION_SHEET_SETTING, permissionSheetAnswered.match(action)),
  });
}

export function startPushListeners(startListening: AppStartListening): void {
  startLifecycleListeners(startListening);
  startLocalSettingListeners(startListening);
}
