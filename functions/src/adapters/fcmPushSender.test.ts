import { expect, test, vi } from 'vitest';

import { createFcmPushSender } from './fcmPushSender';
import { PUSH_MESSAGE } from './testing/pushMessage';

const TARGET = { platform: 'android', token: 'fcm-token' } as const;

function createFailingSender(code: string) {
  return createFcmPushSender({
    send: vi.fn().mockRejectedValue(Object.assign(new Error(code), { code })),
  });
}

test('sends the data keys that expo-notifications reads', async () => {
  const send = vi.fn().mockResolvedValue('message-id');

  await createFcmPushSender({ send }).sendPush(TARGET, PUSH_MESSAGE);

  expect(send).toHaveBeenCalledWith({
    token: 'fcm-token',
    android: { priority: 'high' },
    data: {
      title: 'Account failed',
      message: 'You reached the daily loss limit.',
      channelId: 'default',
      tag: 'notification-1',
      body: '{"notificationId":"notification-1","type":"account_failed","targetId":"account-1"}',
    },
  });
});

test('reports a token that FCM no longer knows as unregistered', async () => {
  const sender = createFailingSender('messaging/registration-token-not-registered');

  expect(await sender.sendPush(TARGET, PUSH_MESSAGE)).toBe('unregistered');
});

test('throws during an FCM outage', async () => {
  const sender = createFailingSender('messaging/server-unavailable');

  await expect(sender.sendPush(TARGET, PUSH_MESSAGE)).rejects.toThrow('server-unavailable');
});
