import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/api/http-client';
import { createUser } from '@/testing/factories';
import { createApiError, FakeServer, SESSION_TOKEN } from '@/testing/fake-server';
import { advanceTime } from '@/testing/flush';
import { enterText, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/render-app';

jest.useFakeTimers();

async function submitEmail(server = new FakeServer(), email = 'mina@example.com') {
  const context = await renderApp({ server, isSignedIn: false });
  await enterText('Email', email);
  await pressButton('Send code');
  return context;
}

describe('email step', () => {
  it('sends the address trimmed and in lower case', async () => {
    const { server } = await submitEmail(new FakeServer(), ' Mina@Example.com ');

    expect(server.getRequests('POST /auth/request-code')).toMatchObject([
      { body: { email: 'mina@example.com' } },
    ]);
  });

  it('explains an invalid address without a request', async () => {
    const { server } = await submitEmail(new FakeServer(), 'mina@');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(server.getRequests('POST /auth/request-code')).toEqual([]);
  });

  it("shows the server's refusal in a toast", async () => {
    const server = new FakeServer();
    server.handle('POST /auth/request-code', () => {
      throw createApiError(429, 'tooManyRequests', 'Too many codes requested');
    });

    await submitEmail(server);

    expect(screen.getByRole('alert')).toHaveTextContent(/Too many codes requested/);
  });

  it('keeps the address and shows a toast after the request timeout', async () => {
    const server = new FakeServer();
    server.handle('POST /auth/request-code', () => new Promise(() => {}));
    await submitEmail(server);

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mina@example.com');
  });
});

describe('code step', () => {
  it('asks the system to fill in the code', async () => {
    await submitEmail();

    expect(screen.getByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('opens the device list at the sixth digit', async () => {
    await submitEmail();

    await enterText('Code', '123456');

    expect(screen.getByText('Pump station 2')).toBeOnTheScreen();
  });

  it.each(['123 456', '123-456', '１２３４５６'])('accepts the code typed as %s', async (code) => {
    const { server } = await submitEmail();

    await enterText('Code', code);

    expect(server.getRequests('POST /auth/verify-code')).toMatchObject([
      { body: { code: '123456' } },
    ]);
  });

  it('stores the session token', async () => {
    const { adapters } = await submitEmail();

    await enterText('Code', '123456');

    expect(await adapters.tokenStore.read()).toBe(SESSION_TOKEN);
  });

  it('stays open with a toast after a wrong code', async () => {
    const { server } = await submitEmail();
    server.handle('POST /auth/verify-code', () => {
      throw createApiError(401, 'invalidCode', 'That code is wrong or has expired');
    });

    await enterText('Code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
    expect(screen.getByLabelText('Code')).toBeOnTheScreen();
  });

  it('removes the toast of a wrong code after the right one', async () => {
    const { server } = await submitEmail();
    server.handle('POST /auth/verify-code', ({ body }) => {
      if (body.code === '000000') {
        throw createApiError(401, 'invalidCode', 'That code is wrong or has expired');
      }
      return { token: 'new-token', user: server.user };
    });
    await enterText('Code', '000000');

    await enterText('Code', '123456');

    expect(screen.queryByText(/wrong or has expired/)).toBeNull();
  });

  it('explains a code that is too short', async () => {
    await submitEmail();
    await enterText('Code', '123');

    await pressButton('Sign in');

    expect(screen.getByText('Enter the 6 digits from the email')).toBeOnTheScreen();
  });

  it('counts down 30 s before it offers a new code', async () => {
    await submitEmail();

    await advanceTime(29_000);

    expect(screen.getByText('You can ask for a new code in 1 s')).toBeOnTheScreen();
  });

  it('sends a new code on request', async () => {
    const { server } = await submitEmail();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(server.getRequests('POST /auth/request-code')).toHaveLength(2);
  });
});

describe('display name step', () => {
  it('follows the first sign-in', async () => {
    await submitEmail(new FakeServer({ user: createUser({ displayName: null }) }));

    await enterText('Code', '123456');

    expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
  });

  it('saves the name and opens the device list', async () => {
    const { server } = await renderApp({
      server: new FakeServer({ user: createUser({ displayName: null }) }),
    });
    await enterText('Your name', ' 박민아 ');

    await pressButton('Continue');

    expect(server.user.displayName).toBe('박민아');
    expect(screen.getByText('Pump station 2')).toBeOnTheScreen();
  });
});
