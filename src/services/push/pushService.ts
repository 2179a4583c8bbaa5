import type { CallableRequest } from '@phasecrest/domain';

import type { Unsubscribe } from '../firebase/subscriptions';

export type PushDevice = Pick<CallableRequest<'registerPushToken'>, 'platform' | 'token'>;

export interface IncomingPush {
  title: string;
  body: string;
  /** Unvalidated; read it with `parsePushPayload`. */
  data: unknown;
}

export type PushListener = (push: IncomingPush) => void;

export interface PushService {
  /** Asks for permission the first time. Returns null while it is denied. */
  register(): Promise<PushDevice | null>;
  /** Invalidates the device's token and dismisses its delivered notifications. */
  unregister(): Promise<void>;
  hasPermission(): Promise<boolean>;
  onTokenChange(listener: () => void): Unsubscribe;
  /** Reports each push that arrives while the app is in the foreground. */
  onReceive(listener: PushListener): Unsubscribe;
  /** Reports each tapped push once, including the one that launched the app. */
  onOpen(listener: PushListener): Unsubscribe;
}
