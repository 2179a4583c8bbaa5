import { getPublicIdentity, type PublicIdentity } from '@phasecrest/domain';
import { differenceBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import {
  createEntry,
  getEntryCollection,
  getUserEntriesQuery,
  type LeaderboardEntry,
} from './entries';
import { fetchLiveGenerations } from './generations';
import { removeLeaderboardEntries } from './removeLeaderboardEntries';
import { getCollection } from '../database/collections';
import { commitWithRetry } from '../database/commitWithRetry';
import { findDocument, updateIfUnchanged } from '../database/documents';
import type { Services } from '../services';

async function calculateUserEntries(
  firestore: Firestore,
  userId: string,
  identity: PublicIdentity,
): Promise<LeaderboardEntry[]> {
  const entries: LeaderboardEntry[] = [];
  for (const generation of await fetchLiveGenerations(firestore)) {
    const { docs } = await getCollection(firestore, 'accounts')
      .where('userId', '==', userId)
      .where('status', '==', 'active')
      .where('monthlyResult.period', '==', generation.period)
      .get();
    entries.push(
      ...docs.flatMap((account) => createEntry(generation, account.data(), identity) ?? []),
    );
  }
  return entries;
}

/**
 * Makes the user's entries agree with the current profile. An existing entry keeps its figures,
 * so that editing a profile does not change a rank.
 */
export function reconcileUserEntries(services: Services, userId: string): Promise<void> {
  const { firestore } = services;
  const entries = getEntryCollection(firestore);

  return commitWithRetry(firestore, async (batch) => {
    const profile = await findDocument(getCollection(firestore, 'users').doc(userId));
    if (profile === null) return removeLeaderboardEntries(services, userId);
    // Changes nothing, but fails the batch if the profile was edited after this read.
    updateIfUnchanged(batch, profile, { id: userId });

    const { docs } = await getUserEntriesQuery(firestore, userId).get();
    const storedEntries = docs.map((snapshot) => snapshot.data());
    const identity = getPublicIdentity(profile.data);
    if (identity === null) {
      for (const { id } of storedEntries) batch.delete(entries.doc(id));
      return;
    }

    for (const { id } of storedEntries) batch.update(entries.doc(id), identity);
    const expectedEntries = await calculateUserEntries(firestore, userId, identity);
    for (const entry of differenceBy(expectedEntries, storedEntries, ({ id }) => id)) {
      batch.set(entries.doc(entry.id), entry);
    }
  });
}
