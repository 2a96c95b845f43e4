/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';

import { Server } from 'socket.io';

import { createCommand, SERIAL } from '@/testing/factories';

import { SocketIoClient } from './socket-client';

const REQUEST = {
  serial: SERIAL,
  cmdId: 'first',
  outputIndex: 1,
  value: true,
  expiresAt: '2027-01-08T12:00:08Z',
};

const handlers = {
  onEvent: jest.fn(),
  onHeartbeat: jest.fn(),
  onConnectionLost: jest.fn(),
  onRefused: jest.fn(),
};
let server: Server;
let client: SocketIoClient;

function waitForCall(handler: jest.Mock) {
  return new Promise((resolve) =>
    handler.mockImplementationOnce((...parameters) => resolve(parameters)),
  );
}

function sendCommand(request = REQUEST) {
  return new Promise((resolve) => client.sendCommand(request, resolve));
}

async function startServer(options = {}) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  server = new Server(httpServer, options);
  server.on('connection', (socket) => socket.emit('ready', socket.handshake.auth));
  client = new SocketIoClient(`http://127.0.0.1:${httpServer.address().port}`);
}

function connectClient() {
  client.connect('secret', handlers);
  return waitForCall(handlers.onEvent);
}

function replyToCommands(getReply: (request: typeof REQUEST) => unknown) {
  server.on('connection', (socket) =>
    socket.on('command', (request, reply) => reply(getReply(request))),
  );
}

afterEach(async () => {
  jest.restoreAllMocks();
  client.disconnect();
  await server.close();
});

it('sends the token in the handshake and passes events on', async () => {
  await startServer();

  expect(await connectClient()).toEqual(['ready', { token: 'secret' }]);
});

it("reports the server's ping as a heartbeat", async () => {
  await startServer({ pingInterval: 10 });
  await connectClient();

  await expect(waitForCall(handlers.onHeartbeat)).resolves.toEqual([]);
});

it('passes on an accepted command', async () => {
  const command = createCommand();
  await startServer();
  replyToCommands(() => command);
  await connectClient();

  expect(await sendCommand()).toEqual({ command });
});

it('passes on a refusal as an error', async () => {
  await startServer();
  replyToCommands(() => ({ code: 'monitoringOnly', message: 'Monitoring only' }));
  await connectClient();

  expect(await sendCommand()).toMatchObject({ error: { message: 'Monitoring only' } });
});

it('refuses a command while it is still connecting', async () => {
  await startServer();
  client.connect('secret', handlers);

  expect(await sendCommand()).toMatchObject({ error: { code: 'network' } });
});

it('does not deliver a command after the reconnect that its overdue ping causes', async () => {
  const receivedIds: string[] = [];
  await startServer();
  replyToCommands(({ cmdId }) => receivedIds.push(cmdId));
  await connectClient();

  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  client.sendCommand(REQUEST, jest.fn());
  dateNow.mockRestore();
  await waitForCall(handlers.onEvent);
  await sendCommand({ ...REQUEST, cmdId: 'second' });

  expect(receivedIds).toEqual(['second']);
});

it('notices a connection that stays open but carries no pings', async () => {
  await startServer({ pingInterval: 50, pingTimeout: 1000 });
  await connectClient();
  const [{ conn }] = server.sockets.sockets.values();
  const tcpSocket = conn.request.socket;

  tcpSocket.cork();
  await waitForCall(handlers.onConnectionLost);
  tcpSocket.destroy();

  expect(handlers.onRefused).not.toHaveBeenCalled();
});

it('connects again after a refused handshake', async () => {
  await startServer();
  const getRefusal = jest.fn().mockReturnValueOnce(new Error('Database unavailable'));
  server.use((_socket, next) => next(getRefusal()));

  await connectClient();

  expect(handlers.onRefused).toHaveBeenCalledTimes(1);
});

it('reports no loss for its own disconnect', async () => {
  await startServer();
  await connectClient();

  client.disconnect();

  expect(handlers.onConnectionLost).not.toHaveBeenCalled();
});
