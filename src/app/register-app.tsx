import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Adapters } from '@/adapters';
import { defineAlarmCatchUpTask } from '@/tasks/alarm-catch-up';

import { App } from './app';

/** Call at the entry point's module scope: a background launch runs no component. */
export function registerApp(adapters: Adapters): void {
  void SplashScreen.preventAutoHideAsync();
  defineAlarmCatchUpTask(adapters);
  registerRootComponent(() => <App adapters={adapters} />);
}
