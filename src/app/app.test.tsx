import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import * as time from '@/lang/time';
import { createTestAdapters } from '@/testing/adapters';
import { FakeServer, SESSION_TOKEN } from '@/testing/fake-server';
import { runAndFlush } from '@/testing/flush';
import { pressButton } from '@/testing/interactions';

import { App } from './app';

jest.useFakeTimers();
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('@/lang/time');

async function launchApp() {
  render(<App adapters={await createTestAdapters(new FakeServer(), SESSION_TOKEN)} />);
  await runAndFlush();
}

it('keeps the splash screen until the session has been restored', async () => {
  render(<App adapters={await createTestAdapters(new FakeServer(), SESSION_TOKEN)} />);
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
