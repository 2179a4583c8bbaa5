import type { Firestore } from 'firebase-admin/firestore';

import { hasAuthUser } from './hasAuthUser';
import { getCollection } from '../database/collections';
import { deleteMatchingDocuments, updateMatchingDocuments } from '../database/matchingDocuments';
import { removeLeaderboardEntries } from '../leaderboard/removeLeaderboardEntries';
import type { Services } from '../services';

/** Tickets come first: until they are gone, a reply can add a notification and a command. */
const OWNED_COLLECTIONS = [
  'tickets',
  'ticketAttachments',
  'credentials',
  'payoutMethods',
  'pushTokens',
  'signInCodes',
  'syncErrors',
  'notifications',
  'outbox',
];
const COLLECTIONS_KEYED_BY_USER = ['operators', 'users'];
const DELETED_OPERATOR = { operatorId: 'deleted', operatorEmail: 'Deleted operator' };

async function deleteAccounts(firestore: Firestore, userId: string): Promise<void> {
  const accounts = await getCollection(firestore, 'accounts').where('userId', '==', userId).get();
  for (const { ref } of accounts.docs) {
    // `recursiveDelete(ref)` removes the account even if a child fails, which would orphan that child.
    for (const collection of await ref.listCollections())
      await firestore.recursiveDelete(collection);
    await ref.delete();
  }
}

/** An order keeps `paymentRef`, so that a late payment is still refunded. */
async function anonymizeRecords(firestore: Firestore, userId: string): Promise<void> {
  await updateMatchingDocuments(getCollection(firestore, 'orders').where('userId', '==', userId), {
    userId: null,
    checkoutUrl: null,
    failureReason: null,
  });
  await updateMatchingDocuments(getCollection(firestore, 'payouts').where('userId', '==', userId), {
    userId: null,
    methodId: null,
    destination: null,
    reason: null,
    transferReference: null,
  });
  const auditLog = getCollection(firestore, 'auditLog');
  await updateMatchingDocuments(auditLog.where('userId', '==', userId), {
    userId: null,
    note: null,
  });
  await updateMatchingDocuments(auditLog.where('operatorId', '==', userId), DELETED_OPERATOR);
}

/** Every step is idempotent and the profile goes last, so the next run resumes an interrupted purge. */
export async function purgeUser(services: Services, userId: string): Promise<void> {
  const { auth, firestore } = services;
  await deleteAccounts(firestore, userId);
  await removeLeaderboardEntries(services, userId);
  for (const name of OWNED_COLLECTIONS) {
    await deleteMatchingDocuments(firestore.collection(name).where('userId', '==', userId));
  }
  await deleteMatchingDocuments(firestore.collection(`users/${userId}/writeCounters`));
  await anonymizeRecords(firestore, userId);

  if (await hasAuthUser(auth, userId)) await auth.deleteUser(userId);
  for (const name of COLLECTIONS_KEYED_BY_USER)
    await firestore.collection(name).doc(userId).delete();
}
