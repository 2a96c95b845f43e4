/** Actions that more than one domain handles. */
import { createAction } from '@reduxjs/toolkit';

import type { Channel, Command, Device, DeviceState, Event, User } from '@/api';
import type { ServerEvents } from '@/api/socket-client';

export const sessionStarted = createAction<{ token: string; user: User | null }>('session/started');
/** Resets every slice. */
export const sessionEnded = createAction('session/ended');

export const appForegrounded = createAction('app/foregrounded');
export const appBackgrounded = createAction('app/backgrounded');

/** The socket is connected and the devices have been refetched. The payload is the server time. */
export const syncCompleted = createAction<number>('connection/syncCompleted');

/** The user has lost access to the device whose serial is the payload. */
export const deviceRemoved = createAction('devices/removed', (serial: string) => ({
  payload: serial,
  meta: { removedAtMs: performance.now() },
}));

export const socketReady = createAction('socket/ready', (payload: ServerEvents['ready']) => ({
  payload,
  meta: { receivedAtMs: performance.now() },
}));
export const commandReceived = createAction('socket/commandReceived', (payload: Command) => ({
  payload,
  meta: { receivedAtMs: performance.now() },
}));
export const deviceStateReceived = createAction<DeviceState>('socket/deviceStateReceived');
export const channelReceived = createAction<Channel>('socket/channelReceived');
export const alarmReceived = createAction<Event>('socket/alarmReceived');
export const eventReceived = createAction<Event>('socket/eventReceived');
export const deviceChanged = createAction<Pick<Device, 'serial'>>('socket/deviceChanged');
