import type { DocumentData } from 'firebase-admin/firestore';

import { STARTING_CATALOG } from './startingCatalog';
import { readStartingDocuments } from './startingDocuments';
import { commitWithRetry } from '../../src/database/commitWithRetry';
import type { Services } from '../../src/services';

/** Creates the missing starting documents and returns their paths. An operator's edits are kept. */
export function bootstrapProject({
  firestore,
  clock,
}: Pick<Services, 'firestore' | 'clock'>): Promise<string[]> {
  const documents: { path: string; data: DocumentData }[] = [
    ...STARTING_CATALOG.map((data) => ({ path: `products/${data.id}`, data })),
    ...readStartingDocuments(clock.now()).map((data) => ({ path: `documents/${data.key}`, data })),
  ];

  return commitWithRetry(firestore, async (batch) => {
    const snapshots = await firestore.getAll(...documents.map(({ path }) => firestore.doc(path)));
    const missingDocuments = documents.filter((_, index) => !snapshots[index]?.exists);
    for (const { path, data } of missingDocuments) batch.create(firestore.doc(path), data);
    return missingDocuments.map(({ path }) => path);
  });
}
