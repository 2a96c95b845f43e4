import type { PushMessage } from './push-message';

export interface PushRegistration {
  token: string;
  platform: 'ios' | 'android';
}

/** The operating system's push channel. Each `on` method returns its unsubscribe function. */
export interface PushGateway {
  /** Resolves with the token that the system issues. It may never settle without a network. */
  requestToken(): Promise<PushRegistration>;
  /** Makes `token` the one that `onAlarm` and `onTokenChange` report on. */
  register(token: string): Promise<void>;
  /** Invalidates `token`, so that pushes stop even while the server still holds it. */
  unregister(token: string): Promise<void>;
  /** Reports each push that arrives in the foreground. The system presents the others. */
  onAlarm(handler: (message: PushMessage) => void): () => void;
  /** Reports that the system has replaced the registered token. */
  onTokenChange(handler: () => void): () => void;
}
