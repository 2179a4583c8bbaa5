import { getLeaderboardPeriod, getPublicIdentity, type PublicIdentity } from '@phasecrest/domain';
import { isEqual, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import {
  createEntry,
  getEntryCollection,
  RANKED_ACCOUNT_FIELDS,
  type RankedAccount,
} from './entries';
import { deleteEntries, writeEntries } from './entryWrites';
import { publishGeneration, startGeneration } from './generations';
import { reconcileUserEntries } from './reconcileUserEntries';
import { getCollection } from '../database/collections';
import type { Services } from '../services';

type IdentitiesByUserId = Map<string, PublicIdentity | null>;

async function fetchActiveAccounts(firestore: Firestore): Promise<RankedAccount[]> {
  const { docs } = await getCollection(firestore, 'accounts')
    .where('status', '==', 'active')
    .select(...RANKED_ACCOUNT_FIELDS)
    .get();
  return docs.map((snapshot) => snapshot.data() as RankedAccount);
}

async function fetchIdentities(firestore: Firestore): Promise<IdentitiesByUserId> {
  const users = getCollection(firestore, 'users');
  const { docs } = await users.where('showOnLeaderboard', '==', true).get();
  return new Map(docs.map((snapshot) => [snapshot.id, getPublicIdentity(snapshot.data())]));
}

/**
 * Writing the draft can undo the trigger of a user who opted out or changed alias meanwhile.
 * The trigger of a change after this reread finds the draft's entries, so nothing undoes it.
 */
async function reconcileChangedUsers(
  services: Services,
  writtenIdentities: IdentitiesByUserId,
): Promise<void> {
  const identities = await fetchIdentities(services.firestore);
  for (const [userId, writtenIdentity] of writtenIdentities) {
    if (!isEqual(identities.get(userId), writtenIdentity)) {
      await reconcileUserEntries(services, userId);
    }
  }
}

/** Writes a new generation of entries, publishes it with one write, and deletes the older ones. */
export async function recalculateLeaderboard(services: Services): Promise<void> {
  const { firestore, clock } = services;
  const accounts = await fetchActiveAccounts(firestore);
  // The draft exists before the profiles are read, so the trigger adds a user who joins after that.
  const generation = await startGeneration(firestore, {
    ...getLeaderboardPeriod(accounts, clock.now()),
    calculatedAt: clock.now(),
    sizesCents: uniq(accounts.map(({ rules }) => rules.sizeCents)).sort(
      (left, right) => left - right,
    ),
  });
  const identities = await fetchIdentities(firestore);

  const entries = accounts.flatMap((account) => {
    const identity = identities.get(account.userId);
    return identity ? (createEntry(generation, account, identity) ?? []) : [];
  });
  await writeEntries(firestore, entries);
  await reconcileChangedUsers(services, identities);

  const isPublished = await publishGeneration(firestore, generation);
  if (isPublished) {
    await deleteEntries(getEntryCollection(firestore).where('generationId', '<', generation.id));
  }
}
