import { randomUUID } from 'node:crypto';

import { createUserProfile } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { revokeUserAccess } from './revokeUserAccess';
import { suspendUserAccounts } from './suspendUserAccounts';
import type { CallableHandler, Caller } from '../callables/handler';
import { RefusalError } from '../callables/RefusalError';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, updateIfUnchanged } from '../database/documents';
import { getErrorMessage } from '../errorMessage';
import { enqueueCommand } from '../outbox/enqueueCommand';
import type { Services } from '../services';

/** `ZZ` is the region code for an unknown country. */
const UNKNOWN_IDENTITY = { alias: 'Deleted user', country: 'ZZ' };

/** Includes failed accounts, whose last payout can still be open. */
async function assertNoOpenPayout({ firestore }: Services, userId: string): Promise<void> {
  const { docs } = await getCollection(firestore, 'accounts')
    .where('userId', '==', userId)
    .where('openPayoutId', '!=', null)
    .limit(1)
    .get();
  const payoutId = docs[0]?.data().openPayoutId;
  if (payoutId !== undefined) {
    throw new RefusalError('deletion_blocked_by_payout', `Payout ${payoutId} is open`);
  }
}

async function writeDeletionRequest(
  services: Services,
  batch: WriteBatch,
  { userId, email }: Caller,
): Promise<void> {
  const reference = getCollection(services.firestore, 'users').doc(userId);
  const profile = await findDocument(reference);
  if (profile !== null && profile.data.deletionRequestedAt !== null) return;

  // A concurrent payout request changes its account, which fails that account's suspension.
  await suspendUserAccounts(services, batch, userId);
  await assertNoOpenPayout(services, userId);

  const now = services.clock.now();
  if (profile === null) {
    // The sign-up was interrupted, and the purge finds users by their profile.
    const minimalProfile = createUserProfile({ id: userId, email }, UNKNOWN_IDENTITY, now);
    batch.create(reference, { ...minimalProfile, deletionRequestedAt: now });
  } else {
    updateIfUnchanged(batch, profile, { deletionRequestedAt: now });
  }
  enqueueCommand(services, batch, {
    // Not derived from `userId`: the audit entry of a retry keeps this id after the purge.
    id: `disable_${randomUUID()}`,
    userId,
    command: { type: 'disable_user', userId },
  });
}

export const requestDeletion: CallableHandler<'requestDeletion'> = async (
  services,
  _request,
  caller,
) => {
  await commitWithRetry(services.firestore, (batch) =>
    writeDeletionRequest(services, batch, caller),
  );
  try {
    await revokeUserAccess(services, caller.userId);
  } catch (error) {
    // The request is committed, and its `disable_user` command repeats this step.
    logger.warn(`revokeUserAccess failed: ${getErrorMessage(error)}`);
  }
  return null;
};
