import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import notificationConfig from '@/constants/notifications.json';

import type { NotificationCenter, NotificationPermission } from '../notification-center';
import { parsePushMessage, type PushMessage } from '../push-message';
import {
  createNotificationChannels,
  getChannelId,
  isAlarmChannelBlocked,
} from './notification-channels';

const ANDROID_TAG_PATTERN = /[?&]tag=([^&]+)/;

async function getPermission(): Promise<NotificationPermission> {
  if (Platform.OS === 'android') {
    // Android shows its prompt only once a channel exists, and a push needs its channel to sound.
    await createNotificationChannels();
    if (await isAlarmChannelBlocked()) {
      return 'denied';
    }
  }
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') {
    return 'granted';
  }
  // Android 13 reports the status "denied" before the first prompt too.
  return canAskAgain ? 'requestable' : 'denied';
}

async function presentMessage(message: PushMessage): Promise<void> {
  const { title, body, ...data } = message;
  await Notifications.scheduleNotificationAsync({
    identifier: data.eventId ?? data.notificationId,
    content: {
      title,
      body,
      data,
      sound: data.sound && notificationConfig.soundFileName,
      interruptionLevel: data.severity === 'alarm' ? 'timeSensitive' : 'active',
    },
    trigger: { channelId: getChannelId(message) },
  });
}

/**
 * The server sends the event id as the collapse id, which iOS uses as the identifier, and as the
 * Android tag. A push that Android presented has no data, and a URI with that tag as identifier.
 */
function getEventId({ request }: Notifications.Notification): string {
  return ANDROID_TAG_PATTERN.exec(request.identifier)?.[1] ?? request.identifier;
}

function subscribeToTaps(handler: (message: PushMessage) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would take this tap for the one that launched the app.
    Notifications.clearLastNotificationResponse();
    const message = parsePushMessage(notification.request.content);
    if (message) {
      handler(message);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createNativeNotificationCenter(): NotificationCenter {
  return {
    getPermission,
    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },
    present: presentMessage,
    async listPresentedEventIds() {
      return (await Notifications.getPresentedNotificationsAsync()).map(getEventId);
    },
    dismiss: Notifications.dismissNotificationAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    onOpen: subscribeToTaps,
  };
}
