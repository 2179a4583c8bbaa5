import type { AccountCollectionTypes, CollectionTypes } from '@phasecrest/domain';
import { collection, type CollectionReference, type Firestore } from 'firebase/firestore';

type TypedCollection<Data extends object> = CollectionReference<Data, Data>;

export function getCollection<Name extends keyof CollectionTypes>(
  firestore: Firestore,
  name: Name,
): TypedCollection<CollectionTypes[Name]> {
  return collection(firestore, name) as TypedCollection<CollectionTypes[Name]>;
}

export function getAccountCollection<Name extends keyof AccountCollectionTypes>(
  firestore: Firestore,
  accountId: string,
  name: Name,
): TypedCollection<AccountCollectionTypes[Name]> {
  return collection(firestore, 'accounts', accountId, name) as TypedCollection<
    AccountCollectionTypes[Name]
  >;
}
