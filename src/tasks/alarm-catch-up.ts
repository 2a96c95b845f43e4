import type { Adapters } from '@/adapters';
import type { Device, EventPage } from '@/api';
import { getAuthorizationHeaders } from '@/api/http-client';
import { readAlarmSettings } from '@/database/alarm-settings';
import { createAlarmMessage } from '@/store/alarms/alarm-message';
import {
  ACTIVE_ALARMS_QUERY,
  claimMissedAlarms,
  presentClaimedMessage,
} from '@/store/alarms/missed-alarms';
import { revokeSignedOutToken } from '@/store/session/thunks';

/** Android drops notifications that an app posts faster than five a second. */
const MAX_NOTIFICATION_COUNT = 5;

/** Presents the alarms whose push has not reached this phone. */
async function presentMissedAlarms(adapters: Adapters, token: string): Promise<void> {
  const { database, httpClient, notificationCenter, tokenStore } = adapters;
  if ((await notificationCenter.getPermission()) !== 'granted') {
    return;
  }
  const headers = getAuthorizationHeaders(token);
  const [{ data: page }, { data: devices }] = await Promise.all([
    httpClient.get<EventPage>('/alarms', { headers, params: ACTIVE_ALARMS_QUERY }),
    httpClient.get<Device[]>('/devices', { headers }),
  ]);
  // The user may have signed out during the requests.
  if ((await tokenStore.read()) !== token) {
    return;
  }
  const { isSoundOn } = await readAlarmSettings(database);
  const messages = (await claimMissedAlarms(adapters, page.items))
    .map((event) =>
      createAlarmMessage(event, devices.find(({ serial }) => serial === event.deviceId)?.name),
    )
    .sort((first, second) => Number(second.sound) - Number(first.sound));
  for (const message of messages.slice(0, MAX_NOTIFICATION_COUNT).reverse()) {
    await presentClaimedMessage(adapters, message, isSoundOn);
  }
}

/** After an offline sign-out, this stops the former user's pushes even if the app stays closed. */
async function completeSignOut(adapters: Adapters): Promise<void> {
  await revokeSignedOutToken(adapters);
  // A user may have signed in during the request.
  if ((await adapters.tokenStore.read()) === null) {
    await adapters.backgroundTask.cancel();
  }
}

export function defineAlarmCatchUpTask(adapters: Adapters): void {
  adapters.backgroundTask.define(async () => {
    const token = await adapters.tokenStore.read();
    await (token === null ? completeSignOut(adapters) : presentMissedAlarms(adapters, token));
  });
}
