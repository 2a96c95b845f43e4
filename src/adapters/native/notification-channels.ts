import * as Notifications from 'expo-notifications';

import notificationConfig from '@/constants/notifications.json';
import { translate } from '@/lang';

import type { PushMessage } from '../push-message';

const { channelIds, soundFileName } = notificationConfig;
const ALARM_VIBRATION_PATTERN_MS = [0, 900, 300, 900, 300, 900];

/** Android fixes a channel's sound and importance at creation. To change one, use a new id. */
export async function createNotificationChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelIds.alarm, {
    name: translate('alarms.channels.alarm'),
    importance: Notifications.AndroidImportance.HIGH,
    sound: soundFileName,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync(channelIds.silentAlarm, {
    name: translate('alarms.channels.silentAlarm'),
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync(channelIds.info, {
    name: translate('alarms.channels.info'),
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
  });
}

/** A user can turn off one channel while the app's permission stays granted. */
export async function isAlarmChannelBlocked(): Promise<boolean> {
  const channels = await Notifications.getNotificationChannelsAsync();
  return channels.some(
    ({ id, importance }) =>
      [channelIds.alarm, channelIds.silentAlarm].includes(id) &&
      importance === Notifications.AndroidImportance.NONE,
  );
}

export function getChannelId({ sound, severity }: PushMessage): string {
  if (sound) {
    return channelIds.alarm;
  }
  return severity === 'alarm' ? channelIds.silentAlarm : channelIds.info;
}
