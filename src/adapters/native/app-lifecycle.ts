import { AppState } from 'react-native';

import type { AppLifecycle } from '../app-lifecycle';

// iOS reports `inactive` under a system dialog or Control Centre, where the app keeps running.
export const nativeAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',

  subscribe(onChange) {
    let wasForeground = nativeAppLifecycle.isForeground();
    AppState.addEventListener('change', (status) => {
      const isForeground = status !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        onChange(isForeground);
      }
    });
  },
};
