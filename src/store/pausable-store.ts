import type { AppStore } from '.';
import { selectIsLive } from './connection/selectors';
import type { RootState } from './types';

export interface PausableStore extends AppStore {
  /** Resuming notifies the subscribers, so that they read the changes made during the pause. */
  setPaused: (isPaused: boolean) => void;
}

function hasLivenessChanged(previousState: RootState, state: RootState): boolean {
  return (
    selectIsLive(previousState) !== selectIsLive(state) ||
    previousState.devices.presence !== state.devices.presence
  );
}

/**
 * A view of `store` that, while paused, notifies its subscribers only when the connection or a
 * device goes online or offline. A swipe back reveals a screen before JavaScript can resume it, and
 * it must be grey by then. `getState` and `dispatch` never pause.
 */
export function createPausableStore(store: AppStore): PausableStore {
  const listeners = new Set<() => void>();
  let isPaused = false;
  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      let previousState = store.getState();
      const unsubscribe = store.subscribe(() => {
        const shouldNotify = !isPaused || hasLivenessChanged(previousState, store.getState());
        previousState = store.getState();
        if (shouldNotify) {
          listener();
        }
      });
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setPaused(value) {
      isPaused = value;
      if (!isPaused) {
        listeners.forEach((listener) => listener());
      }
    },
  };
}
