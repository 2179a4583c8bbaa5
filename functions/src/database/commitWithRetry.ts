import { setTimeout } from 'node:timers/promises';

import type { Firestore, WriteBatch } from 'firebase-admin/firestore';

import { isWriteConflict } from './writeErrors';

const MAX_ATTEMPTS = 10;
const BASE_BACKOFF_MS = 20;

/**
 * An optimistic transaction. `prepareWrites` reads documents and adds writes, guarded by
 * `updateIfUnchanged` or `batch.create`. It runs again after a conflict, so it must have no side effect.
 */
export async function commitWithRetry<Result>(
  firestore: Firestore,
  prepareWrites: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    const batch = firestore.batch();
    const result = await prepareWrites(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!isWriteConflict(error) || attempt === MAX_ATTEMPTS) throw error;
      await setTimeout(Math.random() * BASE_BACKOFF_MS * attempt ** 2);
    }
  }
}
