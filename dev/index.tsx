import { registerApp } from '@/app/register-app';

import { createDevAlarmAdapters } from './adapters/alarm-adapters';
import { createDevCoreAdapters } from './adapters/core-adapters';
import { createDevHistoryAdapters } from './adapters/history-adapters';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const devPanelUrl = process.env.EXPO_PUBLIC_DEV_PANEL_URL;
if (!serverUrl || !devPanelUrl) {
  throw new Error(
    'EXPO_PUBLIC_SERVER_URL and EXPO_PUBLIC_DEV_PANEL_URL are required; `npm run dev` sets them',
  );
}

registerApp({
  ...createDevCoreAdapters(serverUrl),
  ...createDevAlarmAdapters(devPanelUrl),
  ...createDevHistoryAdapters(),
});
