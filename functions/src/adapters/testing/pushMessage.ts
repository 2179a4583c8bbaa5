import type { PushMessage } from '../pushSender';

export const PUSH_MESSAGE: PushMessage = {
  notificationId: 'notification-1',
  type: 'account_failed',
  targetId: 'account-1',
  title: 'Account failed',
  body: 'You reached the daily loss limit.',
};
