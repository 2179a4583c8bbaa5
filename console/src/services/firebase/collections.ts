import type { AccountCollectionTypes, CollectionTypes } from '@phasecrest/domain';
import { collection, type CollectionReference } from 'firebase/firestore';

import type { ConsoleServices } from '../consoleServices';

export function getCollection<Name extends keyof CollectionTypes>(
  { firestore }: ConsoleServices,
  name: Name,
): CollectionReference<CollectionTypes[Name]> {
  return collection(firestore, name) as CollectionReference<CollectionTypes[Name]>;
}

export function getAccountCollection<Name extends keyof AccountCollectionTypes>(
  { firestore }: ConsoleServices,
  accountId: string,
  name: Name,
): CollectionReference<AccountCollectionTypes[Name]> {
  const path = `accounts/${accountId}/${name}`;
  return collection(firestore, path) as CollectionReference<AccountCollectionTypes[Name]>;
}
