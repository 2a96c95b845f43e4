import type { AlarmAudio } from '@/adapters/alarm-audio';
import type { BackgroundTask } from '@/adapters/background-task';
import type { NotificationCenter, NotificationPermission } from '@/adapters/notification-center';
import type { PushGateway, PushRegistration } from '@/adapters/push-gateway';
import type { PushMessage } from '@/adapters/push-message';

function addHandler<Handler>(handlers: Set<Handler>, handler: Handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

class FakePushGateway implements PushGateway {
  private token = 'push-token-1';
  private alarmHandlers = new Set<(message: PushMessage) => void>();
  private tokenHandlers = new Set<() => void>();

  requestToken = jest.fn(async (): Promise<PushRegistration> => ({
    token: this.token,
    platform: 'ios',
  }));
  register = jest.fn(async () => undefined);
  unregister = jest.fn(async () => undefined);

  onAlarm(handler: (message: PushMessage) => void) {
    return addHandler(this.alarmHandlers, handler);
  }

  onTokenChange(handler: () => void) {
    return addHandler(this.tokenHandlers, handler);
  }

  deliverMessage(message: PushMessage) {
    this.alarmHandlers.forEach((handler) => handler(message));
  }

  rotateToken(token: string) {
    this.token = token;
    this.tokenHandlers.forEach((handler) => handler());
  }
}

class FakeNotificationCenter implements NotificationCenter {
  permission: NotificationPermission = 'granted';
  presentedMessages: PushMessage[] = [];
  /** The notification whose tap launched the app. */
  launchMessage: PushMessage | null = null;
  private openHandlers = new Set<(message: PushMessage) => void>();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = 'granted';
  }

  async present(message: PushMessage) {
    this.presentedMessages.push(message);
  }

  async listPresentedEventIds() {
    return this.presentedMessages.flatMap(({ eventId }) => eventId ?? []);
  }

  async dismiss(eventId: string) {
    this.presentedMessages = this.presentedMessages.filter((item) => item.eventId !== eventId);
  }

  async dismissAll() {
    this.presentedMessages = [];
  }

  onOpen(handler: (message: PushMessage) => void) {
    if (this.launchMessage) {
      handler(this.launchMessage);
      this.launchMessage = null;
    }
    return addHandler(this.openHandlers, handler);
  }

  tapMessage(message: PushMessage) {
    this.openHandlers.forEach((handler) => handler(message));
  }
}

class FakeAlarmAudio implements AlarmAudio {
  isPlaying = false;
  startCount = 0;

  async start() {
    this.isPlaying = true;
    this.startCount += 1;
  }

  stop() {
    this.isPlaying = false;
  }
}

class FakeBackgroundTask implements BackgroundTask {
  isScheduled = false;
  run?: () => Promise<void>;

  define(run: () => Promise<void>) {
    this.run = run;
  }

  async schedule() {
    this.isScheduled = true;
  }

  async cancel() {
    this.isScheduled = false;
  }
}

export function createTestAlarmAdapters() {
  return {
    pushGateway: new FakePushGateway(),
    notificationCenter: new FakeNotificationCenter(),
    alarmAudio: new FakeAlarmAudio(),
    systemSettings: { open: jest.fn(async () => undefined) },
    backgroundTask: new FakeBackgroundTask(),
  };
}
