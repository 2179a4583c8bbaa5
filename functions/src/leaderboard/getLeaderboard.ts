import { getPublicIdentity } from '@phasecrest/domain';

import { getUserEntriesQuery } from './entries';
import { readRanking } from './readRanking';
import { reconcileUserEntries } from './reconcileUserEntries';
import type { CallableHandler } from '../callables/handler';
import { getCollection } from '../database/collections';
import type { Services } from '../services';

async function hasOutdatedEntries({ firestore }: Services, userId: string): Promise<boolean> {
  const [profile, entries] = await Promise.all([
    getCollection(firestore, 'users').doc(userId).get(),
    getUserEntriesQuery(firestore, userId).limit(1).get(),
  ]);
  const identity = getPublicIdentity(profile.data());
  const entry = entries.docs[0]?.data();
  return identity?.alias !== entry?.alias || identity?.country !== entry?.country;
}

export const getLeaderboard: CallableHandler<'getLeaderboard'> = async (
  services,
  request,
  { userId },
) => {
  // A caller who has just joined, left or changed alias can be ahead of the profile trigger.
  if (request.cursor === null && (await hasOutdatedEntries(services, userId))) {
    await reconcileUserEntries(services, userId);
  }
  return readRanking(services, request, userId);
};
