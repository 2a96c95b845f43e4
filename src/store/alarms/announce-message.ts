import type { PushMessage } from '@/adapters/push-message';

import { messageAnnounced } from './announcements-slice';
import { presentClaimedMessage } from './missed-alarms';
import { selectIsSoundOn } from './selectors';
import type { AppThunk } from '../types';

/** The app may have left the foreground since the claim, and can then play no sound itself. */
export function announceMessage(message: PushMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState, adapters) => {
    if (adapters.appLifecycle.isForeground()) {
      dispatch(messageAnnounced(message));
    } else {
      await presentClaimedMessage(adapters, message, selectIsSoundOn(getState()));
    }
  };
}
