import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

import { convertToApiError, getErrorMessage } from './errors';
import { createHttpClient } from './http-client';

async function fetchError(handleRequest: RequestListener, timeout?: number) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const httpClient = createHttpClient(`http://127.0.0.1:${server.address().port}`);
  const error = await httpClient.get('/', { timeout, proxy: false }).catch(convertToApiError);
  server.close().closeAllConnections();
  return error;
}

it("keeps the server's code, message and Retry-After", async () => {
  const body = { code: 'tooManyAttempts', message: 'Too many attempts' };

  const error = await fetchError((_request, response) =>
    response.writeHead(429, { 'Retry-After': '60' }).end(JSON.stringify(body)),
  );

  expect(error).toEqual({ ...body, status: 429, retryAfterSec: 60 });
});

it.each([
  [403, '{"code": "monitoringOnly", "message": "Monitoring only"}', 'Monitoring only'],
  [503, '{"code": "mailUnavailable", "message": "Mail is down"}', 'Mail is down'],
  [500, '{"code": "internalError", "message": "KeyError"}', 'The server has a problem'],
  [503, '<html>Service Unavailable</html>', 'The server has a problem'],
  [401, '<html>Proxy sign-in</html>', 'The server has a problem'],
])('explains status %d with body %s', async (status, body, expectedMessage) => {
  const error = await fetchError((_request, response) => response.writeHead(status).end(body));

  expect(getErrorMessage(error)).toContain(expectedMessage);
});

it('explains a timeout', async () => {
  expect(getErrorMessage(await fetchError(() => {}, 20))).toContain('took too long');
});

it('explains a broken connection', async () => {
  const error = await fetchError((request) => request.socket.destroy());

  expect(getErrorMessage(error)).toContain('Can’t reach the server');
});

it('shows no technical text for an unexpected exception', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});
