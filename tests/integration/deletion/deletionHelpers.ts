import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { TestUser } from '../../../dev/fixtures/users';
import {
  PURGE_DELAY_MS,
  purgeDeletedUsers,
} from '../../../functions/src/deletion/purgeDeletedUsers';
import type { TestContext } from '../../support/testContext';

export function requestDeletion(testContext: TestContext, user: TestUser) {
  return testContext.callAs(user, 'requestDeletion', { confirmation: 'DELETE' });
}

export async function runPurgeNextDay(testContext: TestContext) {
  testContext.clock.advanceTime(PURGE_DELAY_MS);
  await testContext.drainOutbox();
  await purgeDeletedUsers(testContext.services);
}

/** `listDocuments` also returns a deleted parent, so orphaned subcollections are included. */
async function serializeDocuments(parent: Firestore | DocumentReference): Promise<string[]> {
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const records = await Promise.all(
    references
      .flat()
      .map(async (reference) => [
        `${reference.path} ${JSON.stringify((await reference.get()).data())}`,
        ...(await serializeDocuments(reference)),
      ]),
  );
  return records.flat();
}

/** Scans every Firestore document, with its path, and every Auth user. */
export async function findRecordsContaining({ firestore, auth }: TestContext, values: string[]) {
  const { users } = await auth.listUsers();
  const records = [
    ...(await serializeDocuments(firestore)),
    ...users.map((user) => `auth/${JSON.stringify(user)}`),
  ];
  return records.filter((record) =>
    values.some((value) => record.toLowerCase().includes(value.toLowerCase())),
  );
}
