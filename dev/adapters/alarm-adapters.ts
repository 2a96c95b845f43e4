import type { AlarmAdapters } from '@/adapters/alarm-adapters';
import { createNativeAlarmAdapters } from '@/adapters/native/alarm-adapters';
import { createNativeAlarmAudio } from '@/adapters/native/alarm-audio';
import { Platform } from 'react-native';

import {
  createBrowserNotificationCenter,
  createBrowserSystemSettings,
} from './browser-notification-center';
import { createFakePushGateway } from './fake-push-gateway';

function createBrowserAlarmAdapters(): Omit<AlarmAdapters, 'pushGateway'> {
  return {
    notificationCenter: createBrowserNotificationCenter(),
    systemSettings: createBrowserSystemSettings(),
    alarmAudio: createNativeAlarmAudio(),
    // A browser runs no background task.
    backgroundTask: {
      define: () => undefined,
      schedule: async () => undefined,
      cancel: async () => undefined,
    },
  };
}

export function createDevAlarmAdapters(devPanelUrl: string): AlarmAdapters {
  const adapters =
    Platform.OS === 'web' ? createBrowserAlarmAdapters() : createNativeAlarmAdapters();
  return {
    ...adapters,
    pushGateway: createFakePushGateway(devPanelUrl, adapters.notificationCenter),
  };
}
