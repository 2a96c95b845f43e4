import { io, type Socket } from 'socket.io-client';

import { parseErrorBody, type ApiError } from './errors';
import type {
  Channel,
  Command,
  CommandRequest,
  Device,
  DeviceState,
  Event,
  Health,
} from './generated/endpoints';

const MAX_RECONNECT_DELAY_MS = 5000;
const CONNECT_TIMEOUT_MS = 10_000;

export interface ServerEvents {
  ready: Pick<Health, 'serverTime'>;
  state: DeviceState;
  presence: DeviceState;
  'channel.updated': Channel;
  'command.update': Command;
  alarm: Event;
  event: Event;
  'device.updated': Pick<Device, 'serial'>;
}

export type SocketCommandRequest = CommandRequest & { serial: string; expiresAt: string };

export type CommandReply = { command: Command } | { error: ApiError };

export interface SocketHandlers {
  onEvent: (name: string, payload: unknown) => void;
  /** The server's ping arrived, so every event emitted before it has arrived too. */
  onHeartbeat: () => void;
  /** The connection closed or could not be opened. The client retries by itself. */
  onConnectionLost: () => void;
  /** The server refused the handshake or closed the session's socket. */
  onRefused: () => void;
}

export interface SocketClient {
  /** Replaces any earlier connection. */
  connect: (token: string, handlers: SocketHandlers) => void;
  /** Calls no handler. */
  disconnect: () => void;
  /** Sends at most once. `onReply` is never called if the connection closes before the reply. */
  sendCommand: (request: SocketCommandRequest, onReply: (reply: CommandReply) => void) => void;
}

export class SocketIoClient implements SocketClient {
  private socket: Socket | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly serverUrl: string) {}

  connect(token: string, handlers: SocketHandlers): void {
    this.disconnect();
    const socket = io(this.serverUrl, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      timeout: CONNECT_TIMEOUT_MS,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    });
    socket.onAny(handlers.onEvent);
    socket.io.on('ping', handlers.onHeartbeat);
    socket.on('disconnect', () => this.handleConnectionLoss(socket, handlers));
    socket.on('connect_error', () => this.handleConnectionLoss(socket, handlers));
    this.socket = socket;
  }

  disconnect(): void {
    clearTimeout(this.retryTimer);
    this.socket?.offAny().off().disconnect();
    this.socket = undefined;
  }

  sendCommand(request: SocketCommandRequest, onReply: (reply: CommandReply) => void): void {
    if (!this.socket?.connected) {
      onReply({ error: { status: null, code: 'network', message: 'The socket is not connected' } });
      return;
    }
    this.socket.emit('command', request, (reply: unknown) => {
      const error = parseErrorBody(reply, null);
      onReply(error ? { error } : { command: reply as Command });
    });
  }

  private handleConnectionLoss(socket: Socket, handlers: SocketHandlers): void {
    // An emit that finds the ping overdue is buffered, and would be sent after the reconnect.
    socket.sendBuffer = [];
    handlers.onConnectionLost();
    if (!socket.active) {
      // socket.io-client does not reconnect after a refusal, although its cause may be temporary.
      this.retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
      handlers.onRefused();
    }
  }
}
