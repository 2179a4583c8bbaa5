import type { EpochMs } from '@phasecrest/domain';
import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import type { PushTarget } from '../adapters/pushSender';

/** `pushTokens/{SHA-256 of the token}`, so a token belongs to one user at a time. */
interface StoredPushToken extends PushTarget {
  userId: string;
  registrationId: string;
  registeredAt: EpochMs;
  expiresAt: Timestamp;
}

export function getPushTokenCollection(firestore: Firestore): CollectionReference<StoredPushToken> {
  return firestore.collection('pushTokens') as CollectionReference<StoredPushToken>;
}
