import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import * as time from '@/lang/time';
import { createTestAdapters } from '@/testing/adapters';
import { createPushMessage } from '@/testing/alarm-factories';
import { FakeServer, SESSION_TOKEN } from '@/testing/fake-server';
import { runAndFlush } from '@/testing/flush';
import { pressButton } from '@/testing/interactions';

import { registerApp } from './register-app';

jest.useFakeTimers();
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('@/lang/time');

function renderRoot() {
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall;
  render(<Root />);
}

async function launchApp() {
  const adapters = await createTestAdapters(new FakeServer(), SESSION_TOKEN);
  registerApp(adapters);
  renderRoot();
  await runAndFlush();
  return adapters;
}

it('keeps the splash screen until the session has been restored', async () => {
  registerApp(await createTestAdapters(new FakeServer(), SESSION_TOKEN));
  renderRoot();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await runAndFlush();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('recovers from a render error with the session intact', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(time.formatTimestamp).mockImplementation(() => {
    throw new RangeError('Invalid time value');
  });
  await launchApp();
  jest.mocked(time.formatTimestamp).mockReset();
  consoleError.mockRestore();

  await pressButton('Reopen Relaywatch');

  expect(screen.getByText('Pump station 2')).toBeOnTheScreen();
});

it('shows the alarm banner after Android has recreated the activity', async () => {
  const { pushGateway } = await launchApp();
  screen.unmount();
  renderRoot();
  await runAndFlush();

  await runAndFlush(() => pushGateway.deliverMessage(createPushMessage()));

  expect(screen.getByTestId('alarm-banner')).toBeOnTheScreen();
});
