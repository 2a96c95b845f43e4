import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Adapters } from '@/adapters';
import { createAppStore, startApp } from '@/store';
import { defineAlarmCatchUpTask } from '@/tasks/alarm-catch-up';

import { App } from './app';

/** Call at the entry point's module scope: a background launch runs no component. */
export function registerApp(adapters: Adapters): void {
  void SplashScreen.preventAutoHideAsync();
  defineAlarmCatchUpTask(adapters);
  // Android mounts the root again for each new activity of the same process. A store for each mount
  // would leave the earlier ones subscribed, and they would take the pushes and notification taps.
  const store = createAppStore(adapters);
  store.dispatch(startApp());
  registerRootComponent(() => <App adapters={adapters} store={store} />);
}
