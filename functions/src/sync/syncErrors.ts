import { DAY_MS, type SyncError } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { getCollection } from '../database/collections';
import type { Services } from '../services';

const SYNC_ERROR_TTL_MS = 7 * DAY_MS;

/** Replaces the previous error of the same account, or of the shard if `accountId` is null. */
export function writeSyncError(
  services: Services,
  batch: WriteBatch,
  error: Omit<SyncError, 'id' | 'occurredAt'>,
): void {
  const id = error.accountId ?? `shard_${error.shardIndex}`;
  const occurredAt = services.clock.now();
  const document = {
    ...error,
    id,
    occurredAt,
    expiresAt: new Date(occurredAt + SYNC_ERROR_TTL_MS),
  };
  batch.set(getCollection(services.firestore, 'syncErrors').doc(id), document);
}
