import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushMessage } from '@/testing/alarm-factories';

import { createNativeNotificationCenter } from './notification-center';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const center = createNativeNotificationCenter();

function createResponse({ title, body, ...data }) {
  return { notification: { request: { content: { title, body, data } } } };
}

beforeEach(() => {
  Notifications.getNotificationChannelsAsync.mockResolvedValue([]);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await center.getPermission()).toBe(expectedPermission);
  });

  it('counts a blocked alarm channel as denied on Android', async () => {
    Notifications.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'alarm_v1', importance: Notifications.AndroidImportance.NONE },
    ]);

    expect(await center.getPermission()).toBe(
      Platform.select({ android: 'denied', ios: 'granted' }),
    );
  });

  it('creates the channels on Android, with the sound on the alarm channel only', async () => {
    await center.getPermission();

    const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
    const { HIGH } = Notifications.AndroidImportance;
    const androidChannels = {
      alarm_v1: expect.objectContaining({
        importance: HIGH,
        sound: 'alarm.wav',
        audioAttributes: expect.objectContaining({ usage: Notifications.AndroidAudioUsage.ALARM }),
      }),
      alarm_silent_v1: expect.objectContaining({ importance: HIGH, sound: null }),
      info_v1: expect.objectContaining({ sound: null }),
    };
    expect(channels).toEqual(Platform.select({ android: androidChannels, ios: {} }));
  });
});

describe('presentation', () => {
  it.each([
    [{ severity: 'alarm', sound: true }, 'alarm_v1', 'alarm.wav', 'timeSensitive'],
    [{ severity: 'alarm', sound: false }, 'alarm_silent_v1', false, 'timeSensitive'],
    [{ severity: 'info', sound: false }, 'info_v1', false, 'active'],
  ])('presents %j on %s', async (overrides, channelId, sound, interruptionLevel) => {
    await center.present(createPushMessage(overrides));

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      identifier: 'alarm-1',
      content: { body: 'Door – Open', sound, interruptionLevel },
      trigger: { channelId },
    });
  });

  it('lists event ids from identifiers and from Android tags', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'alarm-1' } },
      { request: { identifier: 'expo-notifications://foreign_notifications?tag=alarm-2&id=0' } },
    ]);

    expect(await center.listPresentedEventIds()).toEqual(['alarm-1', 'alarm-2']);
  });
});

describe('taps', () => {
  it('reports a tap while the app runs', () => {
    const handler = jest.fn();
    center.onOpen(handler);

    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener(createResponse(createPushMessage()));

    expect(handler.mock.calls).toEqual([[createPushMessage()]]);
  });

  it('reports and consumes the tap that launched the app', () => {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse(createPushMessage()));

    center.onOpen(handler);

    expect(handler.mock.calls).toEqual([[createPushMessage()]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('accepts a tap without text, as Android reports a push that it presented', () => {
    const handler = jest.fn();
    const response = createResponse({ ...createPushMessage(), title: null, body: null });
    Notifications.getLastNotificationResponse.mockReturnValue(response);

    center.onOpen(handler);

    expect(handler).toHaveBeenCalledWith(expect.objectContaining({ eventId: 'alarm-1' }));
  });
});
