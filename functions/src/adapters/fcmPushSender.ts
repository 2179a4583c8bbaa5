import type { Messaging } from 'firebase-admin/messaging';

import type { PushSender } from './pushSender';

/** The notification channel that the app creates. */
const ANDROID_CHANNEL_ID = 'default';

const UNREGISTERED_CODES: unknown[] = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

export function createFcmPushSender(messaging: Pick<Messaging, 'send'>): PushSender {
  return {
    async sendPush({ token }, { title, body, ...data }) {
      try {
        await messaging.send({
          token,
          android: { priority: 'high' },
          // expo-notifications builds the notification from these keys. A retry replaces it by `tag`.
          data: {
            title,
            message: body,
            channelId: ANDROID_CHANNEL_ID,
            tag: data.notificationId,
            body: JSON.stringify(data),
          },
        });
        return 'sent';
      } catch (error) {
        if (error instanceof Error && 'code' in error && UNREGISTERED_CODES.includes(error.code))
          return 'unregistered';
        throw error;
      }
    },
  };
}
