import Constants from 'expo-constants';

import { createNativeAlarmAdapters } from '@/adapters/native/alarm-adapters';
import { createNativeCoreAdapters } from '@/adapters/native/core-adapters';
import { createNativeHistoryAdapters } from '@/adapters/native/history-adapters';
import { requireSecureServerUrl } from '@/api/server-url';
import { registerApp } from '@/app/register-app';

registerApp({
  ...createNativeCoreAdapters(requireSecureServerUrl(Constants.expoConfig?.extra?.serverUrl)),
  ...createNativeAlarmAdapters(),
  ...createNativeHistoryAdapters(),
});
