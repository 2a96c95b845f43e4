import type { AppStore } from '.';

export interface PausableStore extends AppStore {
  /** Resuming notifies the subscribers, so that they read the changes made during the pause. */
  setPaused: (isPaused: boolean) => void;
}

/** A view of `store` that notifies no subscriber while paused. `getState` and `dispatch` never pause. */
export function createPausableStore(store: AppStore): PausableStore {
  const listeners = new Set<() => void>();
  let isPaused = false;
  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => {
        if (!isPaused) {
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
