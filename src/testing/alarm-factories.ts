import type { PushMessage } from '@/adapters/push-message';
import type { AlarmRule, Event } from '@/api';

import { createEvent, SERIAL } from './factories';

export function createAlarm(overrides: Partial<Event> = {}): Event {
  return createEvent({ type: 'alarm', severity: 'alarm', sound: true, ...overrides });
}

export function createOfflineAlarm(overrides: Partial<Event> = {}): Event {
  return createAlarm({
    type: 'connection',
    connectionChange: 'offline',
    text: 'Device offline',
    channelKind: null,
    channelIndex: null,
    value: null,
    label: null,
    stateText: null,
    ...overrides,
  });
}

export function createAlarmRule(overrides: Partial<AlarmRule> = {}): AlarmRule {
  return {
    deviceId: SERIAL,
    inputIndex: 1,
    trigger: 'none',
    debounceSec: 0,
    severity: 'alarm',
    sound: true,
    ...overrides,
  };
}

export function createPushMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  return {
    notificationId: 'notification-1',
    kind: 'alarm',
    eventId: 'alarm-1',
    serial: SERIAL,
    severity: 'alarm',
    sound: true,
    title: 'Pump station 2',
    body: 'Door – Open',
    ...overrides,
  };
}
