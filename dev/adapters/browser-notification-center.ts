import type { NotificationCenter } from '@/adapters/notification-center';
import type { PushMessage } from '@/adapters/push-message';
import type { SystemSettings } from '@/adapters/system-settings';

const PERMISSION_STORAGE_KEY = 'notificationPermission';
const NOTIFICATION_STYLE = `
  position: fixed; top: 8px; right: 8px; z-index: 1; width: min(360px, 100% - 16px);
  padding: 14px 16px; border: 0; border-radius: 18px; background: #2b3238; color: white;
  font: 15px/20px system-ui; text-align: left; white-space: pre-line; cursor: pointer`;

/** Draws each system notification as a button over the page. */
export function createBrowserNotificationCenter(): NotificationCenter {
  const elements = new Map<string, HTMLElement>();
  const openHandlers = new Set<(message: PushMessage) => void>();

  function removeNotification(identifier: string): void {
    elements.get(identifier)?.remove();
    elements.delete(identifier);
  }

  return {
    async getPermission() {
      const permission = localStorage.getItem(PERMISSION_STORAGE_KEY);
      return permission === 'granted' || permission === 'denied' ? permission : 'requestable';
    },
    requestPermission: async () => localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted'),
    async present(message) {
      const identifier = message.eventId ?? message.notificationId;
      const element = document.createElement('button');
      element.dataset.testid = 'system-notification';
      element.style.cssText = NOTIFICATION_STYLE;
      element.textContent = `${message.title}\n${message.body}`;
      element.onclick = () => {
        removeNotification(identifier);
        openHandlers.forEach((handler) => handler(message));
      };
      removeNotification(identifier);
      elements.set(identifier, element);
      document.body.append(element);
    },
    listPresentedEventIds: async () => [...elements.keys()],
    dismiss: async (eventId) => removeNotification(eventId),
    dismissAll: async () => [...elements.keys()].forEach(removeNotification),
    onOpen(handler) {
      openHandlers.add(handler);
      return () => openHandlers.delete(handler);
    },
  };
}

export function createBrowserSystemSettings(): SystemSettings {
  return {
    async open() {
      const isAllowed = window.confirm('System settings: allow notifications from Relaywatch?');
      localStorage.setItem(PERMISSION_STORAGE_KEY, isAllowed ? 'granted' : 'denied');
    },
  };
}
