import { openSettings } from 'expo-linking';

import type { AlarmAdapters } from '../alarm-adapters';
import { createNativeAlarmAudio } from './alarm-audio';
import { createNativeBackgroundTask } from './background-task';
import { createNativeNotificationCenter } from './notification-center';
import { createNativePushGateway } from './push-gateway';

export function createNativeAlarmAdapters(): AlarmAdapters {
  return {
    pushGateway: createNativePushGateway(),
    notificationCenter: createNativeNotificationCenter(),
    alarmAudio: createNativeAlarmAudio(),
    systemSettings: { open: openSettings },
    backgroundTask: createNativeBackgroundTask(),
  };
}
