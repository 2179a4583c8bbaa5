import { chunk } from 'es-toolkit';
import type { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { getEntryCollection, type LeaderboardEntry } from './entries';

const BATCH_SIZE = 500;
const CONCURRENT_BATCH_COUNT = 4;

async function commitInBatches<Item>(
  firestore: Firestore,
  items: Item[],
  addWrite: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  await pMap(
    chunk(items, BATCH_SIZE),
    async (batchItems) => {
      const batch = firestore.batch();
      for (const item of batchItems) addWrite(batch, item);
      await batch.commit();
    },
    { concurrency: CONCURRENT_BATCH_COUNT },
  );
}

export function writeEntries(firestore: Firestore, entries: LeaderboardEntry[]): Promise<void> {
  return commitInBatches(firestore, entries, (batch, entry) =>
    batch.set(getEntryCollection(firestore).doc(entry.id), entry),
  );
}

export async function deleteEntries(query: Query<LeaderboardEntry>): Promise<void> {
  const { docs } = await query.select().get();
  await commitInBatches(query.firestore, docs, (batch, snapshot) => batch.delete(snapshot.ref));
}
