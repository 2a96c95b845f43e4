import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushMessage } from '@/testing/alarm-factories';

import { createNativePushGateway } from './push-gateway';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'token-1' })),
  unregisterForNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
}));

function emitToken(token) {
  Notifications.addPushTokenListener.mock.lastCall[0]({ data: token });
}

function emitNotification(content) {
  Notifications.addNotificationReceivedListener.mock.lastCall[0]({ request: { content } });
}

it('yields the device token and the platform', async () => {
  expect(await createNativePushGateway().requestToken()).toEqual({
    token: 'token-1',
    platform: Platform.OS,
  });
});

it('invalidates the token on unregister', async () => {
  await createNativePushGateway().unregister('token-1');

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it('keeps the system from presenting a foreground push', async () => {
  createNativePushGateway();

  const { handleNotification } = Notifications.setNotificationHandler.mock.lastCall[0];

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

it('reports a foreground push with its text and data', () => {
  const handler = jest.fn();
  const { title, body, ...data } = createPushMessage();
  createNativePushGateway().onAlarm(handler);

  emitNotification({ title, body, data });

  expect(handler).toHaveBeenCalledWith(createPushMessage());
});

it('ignores a push with an unknown payload', () => {
  const handler = jest.fn();
  createNativePushGateway().onAlarm(handler);

  emitNotification({ title: 'Hello', data: { kind: 'newsletter' } });

  expect(handler).not.toHaveBeenCalled();
});

it('reports a rotated token', async () => {
  const handler = jest.fn();
  const gateway = createNativePushGateway();
  gateway.onTokenChange(handler);
  await gateway.register('token-1');

  emitToken('token-2');

  expect(handler).toHaveBeenCalledTimes(1);
});

it('does not report the token event that a token request causes', async () => {
  const handler = jest.fn();
  const gateway = createNativePushGateway();
  gateway.onTokenChange(handler);

  emitToken('token-1');
  await gateway.register('token-1');
  emitToken('token-1');

  expect(handler).not.toHaveBeenCalled();
});
