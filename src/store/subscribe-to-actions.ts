import { addListener, type UnknownAction, type UnsubscribeListener } from '@reduxjs/toolkit';

import type { AppThunk } from './types';

/** Calls `onAction` after each dispatched action, until the returned function is called. */
export function subscribeToActions(
  onAction: (action: UnknownAction) => void,
): AppThunk<UnsubscribeListener> {
  return (dispatch) =>
    // The listener middleware intercepts this action and returns the unsubscribe function instead.
    dispatch(
      addListener({ predicate: () => true, effect: onAction }),
    ) as unknown as UnsubscribeListener;
}
