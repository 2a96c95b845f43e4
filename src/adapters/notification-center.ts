import type { PushMessage } from './push-message';

/** `requestable`: the system's prompt can be shown. `denied`: only the system settings can help. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** The notifications that the system presents outside the app, identified by their event id. */
export interface NotificationCenter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  present(message: PushMessage): Promise<void>;
  listPresentedEventIds(): Promise<string[]>;
  dismiss(eventId: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns its unsubscribe. */
  onOpen(handler: (message: PushMessage) => void): () => void;
}
