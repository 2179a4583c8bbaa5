import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createExpoPushService } from './expoPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'native-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');

function setPermission(granted: boolean) {
  notifications.getPermissionsAsync.mockResolvedValue({ granted });
  notifications.requestPermissionsAsync.mockResolvedValue({ granted });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('returns the native token with its platform', async () => {
  setPermission(true);

  expect(await createExpoPushService().register()).toEqual({
    platform: Platform.OS,
    token: 'native-token',
  });
});

test('returns no token while the permission is denied', async () => {
  setPermission(false);

  expect(await createExpoPushService().register()).toBeNull();
});

test('does not ask again after a refusal', async () => {
  setPermission(false);
  await createExpoPushService().register();

  await createExpoPushService().register();

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('reports the tap that launched the app, and clears it', () => {
  const content = { title: 'Payout paid', body: 'Sent', data: { targetId: 'payout-1' } };
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content } },
  });
  const listener = jest.fn();

  createExpoPushService().onOpen(listener);

  expect(listener).toHaveBeenCalledWith(content);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('ignores a token event that repeats the current token', () => {
  const listener = jest.fn();
  createExpoPushService().onTokenChange(listener);
  const [emitToken] = notifications.addPushTokenListener.mock.lastCall;

  for (const data of ['first', 'first', 'second']) emitToken({ data });

  expect(listener).toHaveBeenCalledTimes(2);
});
