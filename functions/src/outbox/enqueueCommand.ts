import type { OutboxEntry } from '@phasecrest/domain';
import type { WriteBatch } from 'firebase-admin/firestore';

import { getCollection } from '../database/collections';
import type { Services } from '../services';

/** Adds a command to the batch that commits its cause. A repeated `id` fails the batch as a write conflict. */
export function enqueueCommand(
  services: Services,
  batch: WriteBatch,
  entry: Pick<OutboxEntry, 'id' | 'userId' | 'command'>,
): void {
  const now = services.clock.now();
  batch.create(getCollection(services.firestore, 'outbox').doc(entry.id), {
    ...entry,
    status: 'pending',
    attemptCount: 0,
    nextAttemptAt: now,
    lastError: null,
    createdAt: now,
  });
}
