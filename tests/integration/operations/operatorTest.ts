import type { TestUser } from '../../../dev/fixtures/users';
import { getCollection } from '../../../functions/src/database/collections';
import { test as integrationTest } from '../../support/integrationTest';
import type { TestHelpers } from '../../support/testHelpers';

export const test = integrationTest.extend<{ operator: TestUser }>({
  operator: async ({ testContext }, provideFixture) =>
    provideFixture(await testContext.createOperator()),
});

export async function listAuditEntries({ firestore }: TestHelpers) {
  const { docs } = await getCollection(firestore, 'auditLog').orderBy('createdAt').get();
  return docs.map((snapshot) => snapshot.data());
}

export async function readDocument({ firestore }: TestHelpers, path: string) {
  return (await firestore.doc(path).get()).data();
}
