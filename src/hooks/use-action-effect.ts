import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';

import { subscribeToActions } from '@/store/subscribe-to-actions';

import { useAppDispatch } from './use-store';

/** Calls `effect` after each matching action that is dispatched while the component is mounted. */
export function useActionEffect<Action>(
  matchAction: (action: unknown) => action is Action,
  effect: (action: Action) => void,
): void {
  const dispatch = useAppDispatch();
  const handleAction = useEffectEvent((action: UnknownAction) => {
    if (matchAction(action)) {
      effect(action);
    }
  });
  useEffect(() => {
    const unsubscribe = dispatch(subscribeToActions((action) => handleAction(action)));
    return () => unsubscribe();
  }, [dispatch]);
}
