import type { AccountCollectionTypes, CollectionTypes } from '@phasecrest/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

export function getCollection<Name extends keyof CollectionTypes>(
  firestore: Firestore,
  name: Name,
): CollectionReference<CollectionTypes[Name]> {
  return firestore.collection(name) as CollectionReference<CollectionTypes[Name]>;
}

export function getAccountCollection<Name extends keyof AccountCollectionTypes>(
  firestore: Firestore,
  accountId: string,
  name: Name,
): CollectionReference<AccountCollectionTypes[Name]> {
  return firestore.collection(`accounts/${accountId}/${name}`) as CollectionReference<
    AccountCollectionTypes[Name]
  >;
}
