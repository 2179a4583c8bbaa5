import { hash } from 'node:crypto';

import { Notification, type Provider } from '@parse/node-apn';

import type { PushSender } from './pushSender';

/** `BadDeviceToken` (400) is an error instead, because a wrong APNS_ENVIRONMENT also causes it. */
const UNREGISTERED_STATUS = 410;

export function createApnsPushSender(
  provider: Pick<Provider, 'send'>,
  bundleId: string,
): PushSender {
  return {
    async sendPush({ token }, { title, body, ...data }) {
      const notification = new Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        // A retry replaces the first notification. The hash fits the header's limit of 64 bytes.
        collapseId: hash('sha256', data.notificationId),
        // expo-notifications reads custom data only from a top-level `body` object.
        payload: { body: data },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (failure === undefined) return 'sent';
      if (failure.status === UNREGISTERED_STATUS) return 'unregistered';
      throw new Error(`APNs request failed: ${failure.response?.reason ?? failure.error?.message}`);
    },
  };
}
