import { randomUUID } from 'node:crypto';

import type { Channel, Command, Device, DeviceState, Event, User } from '@/api';
import { CHANNEL_INDEXES } from '@/constants/channels';

export const SERIAL = 'PUMP00000002';
export const USER_ID = '00000000-0000-4000-8000-000000000001';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'mina@example.com',
    displayName: 'Mina Park',
    createdAt: '2026-01-05T09:00:00Z',
    ...overrides,
  };
}

let lastStateVersion = 0;

/** Each state is newer than all that were created before it. */
export function createDeviceState(overrides: Partial<DeviceState> = {}): DeviceState {
  lastStateVersion += 1;
  return {
    serial: SERIAL,
    inputs: 0,
    outputs: 0,
    lastSeenAt: new Date().toISOString(),
    online: true,
    stateVersion: lastStateVersion,
    ...overrides,
  };
}

export function createDevice(overrides: Partial<Device> = {}): Device {
  return {
    ...createDeviceState(),
    name: 'Pump station 2',
    ownerId: USER_ID,
    assignedRole: 'owner',
    effectiveRole: overrides.assignedRole ?? 'owner',
    mode: 'multi',
    partnerSerial: null,
    partnerCrossMap: CHANNEL_INDEXES.map(() => null),
    firmware: '1.4.0',
    netType: 'wifi',
    ssid: 'Site network',
    pendingNetConfig: null,
    supportsWirelessSetup: true,
    supportsWiredPair: true,
    isConfigConfirmed: true,
    activeAlarmCount: 0,
    unacknowledgedAlarmCount: 0,
    inputAlarms: [],
    pendingCommands: [],
    lastOperator: null,
    ...overrides,
  };
}

export function createDevices(count: number): Device[] {
  return Array.from({ length: count }, (_, index) =>
    createDevice({ serial: `SITE${String(index).padStart(8, '0')}`, name: `Site ${index}` }),
  );
}

export function createChannel(overrides: Partial<Channel> = {}): Channel {
  const { kind = 'in', index = 1 } = overrides;
  return {
    deviceId: SERIAL,
    kind,
    index,
    label: `${kind === 'in' ? 'Input' : 'Output'} ${index}`,
    onText: 'ON',
    offText: 'OFF',
    critical: false,
    color: '#0B7285',
    ...overrides,
  };
}

/** All 32 channels of a device. Each override names its channel by `kind` and `index`. */
export function createChannels(overrides: Partial<Channel>[] = [], deviceId = SERIAL): Channel[] {
  return (['in', 'out'] as const).flatMap((kind) =>
    CHANNEL_INDEXES.map((index) => {
      const override = overrides.find(
        (channel) => channel.kind === kind && channel.index === index,
      );
      return createChannel({ deviceId, kind, index, ...override });
    }),
  );
}

export function createCommand(overrides: Partial<Command> = {}): Command {
  return {
    cmdId: randomUUID(),
    serial: SERIAL,
    userId: USER_ID,
    userName: 'Mina Park',
    outputIndex: 1,
    value: true,
    state: 'pending',
    sentAt: new Date().toISOString(),
    ackAt: null,
    errorCode: null,
    ...overrides,
  };
}

export function createEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: randomUUID(),
    deviceId: SERIAL,
    type: 'input',
    at: new Date().toISOString(),
    text: 'Door – Open',
    channelKind: 'in',
    channelIndex: 1,
    value: true,
    label: 'Door',
    stateText: 'Open',
    userId: null,
    userName: null,
    memberName: null,
    commandResult: null,
    connectionChange: null,
    severity: null,
    sound: null,
    startedAt: null,
    clearedAt: null,
    ackAt: null,
    ackBy: null,
    ackByName: null,
    ...overrides,
  };
}

/** Newest first, one second apart, all in the past. */
export function createEvents(count: number): Event[] {
  return Array.from({ length: count }, (_, index) =>
    createEvent({ at: new Date(Date.now() - (index + 1) * 1000).toISOString() }),
  );
}
