import { hash } from 'node:crypto';

import { DAY_MS } from '@phasecrest/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { getPushTokenCollection } from './pushTokens';
import { checkDeletionRequested } from '../accounts/checkDeletionRequested';
import type { CallableHandler } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { commitWithRetry } from '../database/commitWithRetry';

export const MAX_TOKENS_PER_USER = 10;
/** Each app launch renews it. It ends the pushes to a device that could never unregister. */
export const TOKEN_TTL_MS = 60 * DAY_MS;

/** Replaces the device's previous token, and the user's least recently registered one at the limit. */
export const registerPushToken: CallableHandler<'registerPushToken'> = (
  services,
  request,
  { userId },
) =>
  commitWithRetry(services.firestore, async (batch) => {
    if (await checkDeletionRequested(services, batch, userId)) {
      throw new RefusalError('deletion_requested', `User ${userId} has requested deletion`);
    }
    const { registrationId, token } = request;
    const tokens = getPushTokenCollection(services.firestore);
    const [deviceTokens, userTokens] = await Promise.all([
      tokens.where('registrationId', '==', registrationId).get(),
      tokens.where('userId', '==', userId).orderBy('registeredAt', 'desc').get(),
    ]);
    const excessTokens = userTokens.docs
      .filter(
        (other) => other.data().registrationId !== registrationId && other.data().token !== token,
      )
      .slice(MAX_TOKENS_PER_USER - 1);
    for (const { ref } of [...deviceTokens.docs, ...excessTokens]) batch.delete(ref);

    const registeredAt = services.clock.now();
    batch.set(tokens.doc(hash('sha256', token)), {
      ...request,
      userId,
      registeredAt,
      expiresAt: Timestamp.fromMillis(registeredAt + TOKEN_TTL_MS),
    });
    return null;
  });
