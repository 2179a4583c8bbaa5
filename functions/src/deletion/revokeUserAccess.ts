import { hasAuthUser } from './hasAuthUser';
import { getCollection } from '../database/collections';
import { deleteMatchingDocuments } from '../database/matchingDocuments';
import { removeLeaderboardEntries } from '../leaderboard/removeLeaderboardEntries';
import type { Services } from '../services';

/** Ends the user's sessions, sign-in, operator role, pushes and leaderboard rows. Idempotent. */
export async function revokeUserAccess(services: Services, userId: string): Promise<void> {
  const { auth, firestore } = services;
  if (await hasAuthUser(auth, userId)) {
    await auth.updateUser(userId, { disabled: true });
    await auth.revokeRefreshTokens(userId);
  }
  await Promise.all([
    getCollection(firestore, 'operators').doc(userId).delete(),
    deleteMatchingDocuments(firestore.collection('pushTokens').where('userId', '==', userId)),
    removeLeaderboardEntries(services, userId),
  ]);
}
