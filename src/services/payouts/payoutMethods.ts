import { MAX_PAYOUT_METHODS, type PayoutMethod } from '@phasecrest/domain';
import {
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore';

import { getCollection } from '../firebase/collections';
import { subscribeToQuery, type Observer, type Unsubscribe } from '../firebase/subscriptions';
import { sendRequest } from '../requests/sendRequest';

/** Emits the user's methods, newest first. */
export function subscribeToPayoutMethods(
  firestore: Firestore,
  userId: string,
  observer: Observer<PayoutMethod[]>,
): Unsubscribe {
  const methods = query(
    getCollection(firestore, 'payoutMethods'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(MAX_PAYOUT_METHODS),
  );
  return subscribeToQuery(methods, observer);
}

export function savePayoutMethod(firestore: Firestore, method: PayoutMethod): Promise<void> {
  return sendRequest(() =>
    setDoc(doc(getCollection(firestore, 'payoutMethods'), method.id), method),
  );
}

export function deletePayoutMethod(firestore: Firestore, methodId: string): Promise<void> {
  return sendRequest(() => deleteDoc(doc(getCollection(firestore, 'payoutMethods'), methodId)));
}
