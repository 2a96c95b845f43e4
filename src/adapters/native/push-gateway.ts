import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushGateway } from '../push-gateway';
import { parsePushMessage } from '../push-message';

/** In the foreground the app shows its own banner and plays the sound itself. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export function createNativePushGateway(): PushGateway {
  let registeredToken: string | null = null;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async requestToken() {
      const token: string = (await Notifications.getDevicePushTokenAsync()).data;
      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    async register(token) {
      registeredToken = token;
    },

    // The system holds one token for the app, so its API takes none.
    async unregister() {
      registeredToken = null;
      await Notifications.unregisterForNotificationsAsync();
    },

    onAlarm(handler) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        const message = parsePushMessage(request.content);
        if (message) {
          handler(message);
        }
      });
      return () => subscription.remove();
    },

    onTokenChange(handler) {
      // Every fetch of the token fires this listener too. Reporting those would register in a loop.
      const subscription = Notifications.addPushTokenListener(({ data: token }) => {
        if (registeredToken !== null && token !== registeredToken) {
          registeredToken = token;
          handler();
        }
      });
      return () => subscription.remove();
    },
  };
}
