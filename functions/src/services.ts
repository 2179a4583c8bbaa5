import type { EpochMs } from '@phasecrest/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { MailSender } from './adapters/mailSender';
import type { Mt5Gateway } from './adapters/mt5Gateway';
import type { PaymentGateway } from './adapters/paymentGateway';
import type { PushSender } from './adapters/pushSender';

export interface Clock {
  now(): EpochMs;
}

export interface ServerConfig {
  /** 32-byte AES keys by version. The highest version encrypts; each decrypts its own ciphertexts. */
  credentialKeys: ReadonlyMap<number, Buffer>;
  /** URL of the `signInPage` function, which the magic link mail points to. */
  signInPageUrl: string;
}

/** Everything that server code needs from outside. An entry point or a test supplies it. */
export interface Services {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  mt5Gateway: Mt5Gateway;
  paymentGateway: PaymentGateway;
  pushSender: PushSender;
  mailSender: MailSender;
  config: ServerConfig;
}
