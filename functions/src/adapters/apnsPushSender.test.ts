import { expect, test, vi } from 'vitest';

import { createApnsPushSender } from './apnsPushSender';
import { PUSH_MESSAGE } from './testing/pushMessage';

function sendPush(failures: object[]) {
  const send = vi.fn().mockResolvedValue({ sent: [], failed: failures });
  const sender = createApnsPushSender({ send }, 'com.example.app');
  return { send, result: sender.sendPush({ platform: 'ios', token: 'apns-token' }, PUSH_MESSAGE) };
}

test('puts the custom data in a top-level body object', () => {
  const { send } = sendPush([]);

  expect(JSON.parse(send.mock.calls[0][0].compile())).toEqual({
    aps: {
      alert: { title: 'Account failed', body: 'You reached the daily loss limit.' },
      sound: 'default',
    },
    body: { notificationId: 'notification-1', type: 'account_failed', targetId: 'account-1' },
  });
});

test("sends an alert to the app's bundle id", () => {
  const { send } = sendPush([]);

  expect(send.mock.calls[0][0].headers()).toMatchObject({
    'apns-topic': 'com.example.app',
    'apns-push-type': 'alert',
  });
});

test('reports HTTP 410 as an unregistered token', async () => {
  const { result } = sendPush([{ status: 410, response: { reason: 'Unregistered' } }]);

  expect(await result).toBe('unregistered');
});

test('throws on BadDeviceToken, so that a wrong environment deletes no token', async () => {
  const { result } = sendPush([{ status: 400, response: { reason: 'BadDeviceToken' } }]);

  await expect(result).rejects.toThrow('BadDeviceToken');
});
