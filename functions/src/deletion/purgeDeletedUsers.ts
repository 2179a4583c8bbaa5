import { DAY_MS, type EpochMs, type OutboxCommand, type OutboxEntry } from '@phasecrest/domain';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

import { enqueueLoginClosures } from './enqueueLoginClosures';
import { purgeUser } from './purgeUser';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import type { Services } from '../services';

/** An ID token outlives its revocation by an hour, and without a profile it could create a new one. */
export const PURGE_DELAY_MS = DAY_MS;
/** Leaves three daily runs before the 30 days that the privacy policy promises. */
export const CLOSURE_TIMEOUT_MS = 27 * DAY_MS;
const CONCURRENCY = 5;

/** An unfinished `provision_account` can still reveal a login that must be closed. */
const CLOSURE_COMMAND_TYPES: OutboxCommand['type'][] = [
  'disable_user',
  'close_mt5_account',
  'provision_account',
];

async function listUnfinishedClosures(
  { firestore }: Services,
  userId: string,
): Promise<OutboxEntry[]> {
  const { docs } = await getCollection(firestore, 'outbox')
    .where('userId', '==', userId)
    .where('status', 'in', ['pending', 'failed'])
    .get();
  return docs
    .map((snapshot) => snapshot.data())
    .filter(({ command }) => CLOSURE_COMMAND_TYPES.includes(command.type));
}

async function restartFailedClosures(
  { clock, firestore }: Services,
  closures: OutboxEntry[],
): Promise<void> {
  for (const { id, status } of closures) {
    logger.error(`A deletion is unconfirmed: outbox entry ${id} has status ${status}`);
    if (status !== 'failed') continue;
    await getCollection(firestore, 'outbox')
      .doc(id)
      .update({ status: 'pending', attemptCount: 0, nextAttemptAt: clock.now() });
  }
}

/** Without a `userId`, a `close_mt5_account` command outlasts the purge and can still be retried. */
async function detachLoginClosures(services: Services, userId: string): Promise<void> {
  const { firestore } = services;
  await commitWithRetry(firestore, (batch) => enqueueLoginClosures(services, batch, userId));
  for (const { id, command } of await listUnfinishedClosures(services, userId)) {
    if (command.type !== 'close_mt5_account') continue;
    await getCollection(firestore, 'outbox').doc(id).update({ userId: null });
  }
}

async function purgeUserIfDue(
  services: Services,
  userId: string,
  requestedAt: EpochMs,
): Promise<void> {
  const closures = await listUnfinishedClosures(services, userId);
  if (closures.length > 0) {
    await restartFailedClosures(services, closures);
    if (services.clock.now() - requestedAt < CLOSURE_TIMEOUT_MS) return;
    await detachLoginClosures(services, userId);
  }
  await purgeUser(services, userId);
}

/**
 * Purges each user whose request is at least `PURGE_DELAY_MS` old, once MT5 has confirmed the
 * closure of their logins or `CLOSURE_TIMEOUT_MS` has passed.
 */
export async function purgeDeletedUsers(services: Services): Promise<void> {
  const users = await getCollection(services.firestore, 'users')
    .where('deletionRequestedAt', '<=', services.clock.now() - PURGE_DELAY_MS)
    .select('deletionRequestedAt')
    .get();
  await pMap(
    users.docs,
    (user) => purgeUserIfDue(services, user.id, user.get('deletionRequestedAt') as EpochMs),
    { concurrency: CONCURRENCY, stopOnError: false },
  );
}
