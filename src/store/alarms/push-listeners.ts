import { isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  PERMISSION_SHEET_SETTING,
  PUSH_TOKEN_SETTING,
  readAlarmSettings,
  SOUND_SETTING,
} from '@/database/alarm-settings';
import { readSetting, writeSetting } from '@/database/local-settings';

import { sessionEnded, sessionStarted } from '../actions';
import type { AppStartListening } from '../types';
import {
  localSettingsLoaded,
  permissionSheetAnswered,
  pushTokenIssued,
  registrationRequested,
  soundSwitched,
} from './push-slice';

function startLifecycleListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect(_action, { condition, dispatch, extra: { database, pushGateway } }) {
      const unsubscribe = pushGateway.onTokenChange(() => dispatch(registrationRequested()));
      await condition(sessionEnded.match);
      unsubscribe();
      const token = await readSetting(database, PUSH_TOKEN_SETTING, z.string());
      if (token !== undefined) {
        // This fails offline. The sign-out request, which is retried, also drops the token.
        await pushGateway.unregister(token).catch(() => undefined);
      }
    },
  });

  // The task cancels itself after a sign-out.
  startListening({
    actionCreator: sessionStarted,
    effect: (_action, { extra }) => extra.backgroundTask.schedule(),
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

  // After a launch without a network the system issues no token, but sign-out still needs it.
  startListening({
    actionCreator: pushTokenIssued,
    effect: ({ payload }, { extra }) => writeSetting(extra.database, PUSH_TOKEN_SETTING, payload),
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
