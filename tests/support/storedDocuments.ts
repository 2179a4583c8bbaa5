import type { AccountCollectionTypes, CollectionTypes } from '@phasecrest/domain';

import type { TestHelpers } from './testHelpers';
import { getAccountCollection, getCollection } from '../../functions/src/database/collections';

export async function listDocuments<Name extends keyof CollectionTypes>(
  { firestore }: TestHelpers,
  name: Name,
): Promise<CollectionTypes[Name][]> {
  const { docs } = await getCollection(firestore, name).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function listAccountDocuments<Name extends keyof AccountCollectionTypes>(
  { firestore }: TestHelpers,
  accountId: string,
  name: Name,
): Promise<AccountCollectionTypes[Name][]> {
  const { docs } = await getAccountCollection(firestore, accountId, name).get();
  return docs.map((snapshot) => snapshot.data());
}
