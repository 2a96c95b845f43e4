import type { Channel, Device, Event, EventPage, User } from '@/api';
import type {
  CommandReply,
  ServerEvents,
  SocketClient,
  SocketCommandRequest,
  SocketHandlers,
} from '@/api/socket-client';
import { matchesFilter, type EventFilter } from '@/store/events/event-filter';

import { createChannels, createCommand, createDevice, createUser } from './factories';
import { createApiError, FakeHttpServer, type RecordedRequest } from './fake-http-server';
import { runAndFlush } from './flush';

export { createApiError };

export const SESSION_TOKEN = 'session-token';

interface ServerData {
  user: User;
  devices: Device[];
  channels: Channel[];
  events: Event[];
}

/** The API and the socket of a server whose data a test may change at any time. */
export class FakeServer extends FakeHttpServer implements ServerData {
  user: User;
  devices: Device[];
  channels: Channel[];
  events: Event[];
  /** The server's clock minus the phone's. */
  clockOffsetMs = 0;
  readonly commands: SocketCommandRequest[] = [];
  /** Returning undefined withholds the reply. */
  replyToCommand = (request: SocketCommandRequest): CommandReply | undefined => ({
    command: createCommand({ ...request, sentAt: this.getTime() }),
  });
  private socketHandlers: SocketHandlers | undefined;

  readonly socketClient: SocketClient = {
    connect: (_token, handlers) => {
      this.socketHandlers = handlers;
      void Promise.resolve().then(() => this.reportConnection());
    },
    disconnect: () => {
      this.socketHandlers = undefined;
    },
    sendCommand: (request, onReply) => {
      this.commands.push(request);
      void Promise.resolve(this.replyToCommand(request)).then((reply) => reply && onReply(reply));
    },
  };

  constructor({
    user = createUser(),
    devices = [createDevice()],
    channels,
    events = [],
  }: Partial<ServerData> = {}) {
    super();
    this.user = user;
    this.devices = devices;
    this.channels = channels ?? devices.flatMap((device) => createChannels([], device.serial));
    this.events = events;
    this.handleAccountRoutes();
    this.handleDeviceRoutes();
  }

  get isSocketOpen(): boolean {
    return this.isReachable && this.socketHandlers !== undefined;
  }

  emit<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): Promise<void> {
    // The store freezes what it receives, and the test may still change its own copy.
    const copy = JSON.parse(JSON.stringify(payload));
    return runAndFlush(() => this.isReachable && this.socketHandlers?.onEvent(name, copy));
  }

  sendHeartbeat(): Promise<void> {
    return runAndFlush(() => this.socketHandlers?.onHeartbeat());
  }

  refuseSocket(): Promise<void> {
    return runAndFlush(() => {
      this.socketHandlers?.onConnectionLost();
      this.socketHandlers?.onRefused();
    });
  }

  /** While unreachable, requests fail and emitted events are lost. */
  setReachable(isReachable: boolean): Promise<void> {
    this.isReachable = isReachable;
    return runAndFlush(() => this.reportConnection());
  }

  private getTime(): string {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  private reportConnection(): void {
    if (this.isReachable) {
      this.socketHandlers?.onEvent('ready', { serverTime: this.getTime() });
    } else {
      this.socketHandlers?.onConnectionLost();
    }
  }

  private handleAccountRoutes(): void {
    const pushStatus = { isPushServerConfigured: true, hasPushToken: true };
    this.handle('POST /auth/request-code', () => undefined);
    this.handle('POST /auth/verify-code', () => ({ token: SESSION_TOKEN, user: this.user }));
    this.handle('POST /auth/signout', () => undefined);
    this.handle('GET /me', () => this.user);
    this.handle('PATCH /me', ({ body }) => (this.user = { ...this.user, ...body }));
    this.handle('GET /me/push-status', () => pushStatus);
    this.handle('PUT /me/push-token', () => pushStatus);
    this.handle('DELETE /me/push-token', () => undefined);
  }

  private handleDeviceRoutes(): void {
    this.handle('GET /devices', () => this.devices);
    this.handle('GET /devices/:serial', ({ params }) => this.requireDevice(params.serial));
    this.handle('GET /devices/:serial/channels', ({ params }) => {
      const { serial } = this.requireDevice(params.serial);
      return this.channels.filter((channel) => channel.deviceId === serial);
    });
    this.handle('GET /devices/:serial/events', (request) => this.getPage('events', request));
    this.handle('GET /alarms', (request) => this.getPage('alarms', request));
  }

  private requireDevice(serial: string | undefined): Device {
    const device = this.devices.find((candidate) => candidate.serial === serial);
    if (!device) {
      throw createApiError(404, 'deviceNotFound', 'Device not found');
    }
    return device;
  }

  private getPage(source: EventFilter['source'], { params, query }: RecordedRequest): EventPage {
    const getPosition = (event: Event): string => `${new Date(event.at).toISOString()} ${event.id}`;
    const events = this.events
      .filter((event) => matchesFilter(event, { source, ...query, ...params }))
      .filter((event) => !query.cursor || getPosition(event) < query.cursor)
      .sort((first, second) => (getPosition(first) < getPosition(second) ? 1 : -1));
    const items = events.slice(0, query.limit ?? 50);
    const lastItem = items.at(-1);
    return {
      items,
      nextCursor: lastItem && items.length < events.length ? getPosition(lastItem) : null,
    };
  }
}
