import type { NotificationType } from '@phasecrest/domain';

export interface PushTarget {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushMessage {
  notificationId: string;
  type: NotificationType;
  targetId: string;
  title: string;
  body: string;
}

export interface PushSender {
  /** Throws on a failure that a retry can fix. */
  sendPush(target: PushTarget, message: PushMessage): Promise<'sent' | 'unregistered'>;
}
