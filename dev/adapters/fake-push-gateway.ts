import type { NotificationCenter } from '@/adapters/notification-center';
import type { PushGateway } from '@/adapters/push-gateway';
import { parsePushMessage, type PushMessage } from '@/adapters/push-message';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';

const POLL_INTERVAL_MS = 1000;
const PANEL_TIMEOUT_MS = 10_000;
const SLOW_REGISTRATION_MS = 20_000;

interface GatewayMode {
  mode: 'normal' | 'slow' | 'refuse';
}

interface PushPage {
  pushes?: { title: string; message: string; body: unknown }[];
  nextIndex: number;
}

function createToken(): string {
  return `fake-${randomUUID()}`;
}

/** Delivers what the development push sink receives for its token, by polling the panel. */
export function createFakePushGateway(
  devPanelUrl: string,
  notificationCenter: NotificationCenter,
): PushGateway {
  const panel = axios.create({ baseURL: `${devPanelUrl}/api`, timeout: PANEL_TIMEOUT_MS });
  let issuedToken = createToken();
  let cursor: { token: string; after: number } | null = null;

  async function fetchMessages(): Promise<PushMessage[]> {
    const params = cursor;
    if (!params) {
      return [];
    }
    const { pushes = [], nextIndex } = (await panel.get<PushPage>('/pushes', { params })).data;
    params.after = nextIndex;
    return pushes
      .map(({ title, message, body }) => parsePushMessage({ title, body: message, data: body }))
      .filter((message) => message !== null);
  }

  return {
    requestToken: async () => ({
      token: issuedToken,
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    }),

    async register(token) {
      const { mode } = (await panel.get<GatewayMode>('/push-gateway')).data;
      if (mode === 'refuse') {
        throw new Error('Registration refused: the push gateway mode is "refuse"');
      }
      if (mode === 'slow') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_REGISTRATION_MS));
      }
      if (!cursor) {
        const { nextIndex } = (await panel.get<PushPage>('/pushes', { params: { token } })).data;
        cursor ??= { token, after: nextIndex };
      }
    },

    async unregister() {
      cursor = null;
      issuedToken = createToken();
    },

    onAlarm(handler) {
      let isSubscribed = true;

      function deliverMessage(message: PushMessage): void {
        if (AppState.currentState === 'background') {
          void notificationCenter.present(message);
        } else {
          handler(message);
        }
      }

      async function pollPanel(): Promise<void> {
        while (isSubscribed) {
          // The panel is unreachable while the development server restarts.
          (await fetchMessages().catch(() => [])).forEach(deliverMessage);
          await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
        }
      }

      void pollPanel();
      return () => {
        isSubscribed = false;
      };
    },

    onTokenChange: () => () => undefined,
  };
}
