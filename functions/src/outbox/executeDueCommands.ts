import pMap from 'p-map';

import { getCollection } from '../database/collections';
import type { Services } from '../services';
import { executeOutboxEntry } from './executeOutboxEntry';

const MAX_ENTRIES_PER_RUN = 500;
const CONCURRENCY = 25;

/** Attempts the pending commands whose backoff or lease has ended, and returns their count. */
export async function executeDueCommands(services: Services): Promise<number> {
  const dueEntries = await getCollection(services.firestore, 'outbox')
    .where('status', '==', 'pending')
    .where('nextAttemptAt', '<=', services.clock.now())
    .orderBy('nextAttemptAt')
    .limit(MAX_ENTRIES_PER_RUN)
    .select()
    .get();
  await pMap(dueEntries.docs, ({ id }) => executeOutboxEntry(services, id), {
    concurrency: CONCURRENCY,
    stopOnError: false,
  });
  return dueEntries.size;
}
