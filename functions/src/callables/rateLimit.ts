import { hash } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import type { Services } from '../services';
import { RefusalError } from './RefusalError';

export interface RateLimit {
  action: string;
  /** Whose calls count, such as a user id or an e-mail address. Only its hash is stored. */
  subject: string;
  maxCalls: number;
  windowMs: number;
}

/** Counts a call in a fixed window and throws a `rate_limited` refusal past `maxCalls`. */
export async function enforceRateLimit(services: Services, limit: RateLimit): Promise<void> {
  const { action, subject, maxCalls, windowMs } = limit;
  const windowEnd = (Math.floor(services.clock.now() / windowMs) + 1) * windowMs;
  const counter = services.firestore
    .collection('rateLimits')
    .doc(hash('sha256', `${action}:${subject}:${windowEnd}`));

  await counter.set(
    { callCount: FieldValue.increment(1), expiresAt: new Date(windowEnd) },
    { merge: true },
  );
  const callCount = (await counter.get()).get('callCount') as number;
  if (callCount > maxCalls) {
    throw new RefusalError('rate_limited', `${action} allows ${maxCalls} calls per ${windowMs} ms`);
  }
}
