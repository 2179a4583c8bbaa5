import { MAX_PAYOUT_METHODS, type PayoutMethod } from '@phasecrest/domain';
import { doc, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from '../firebase/collections';
import { commitLimitedWrite } from '../firebase/commitLimitedWrite';
import { subscribeToQuery, type Observer, type Unsubscribe } from '../firebase/subscriptions';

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
  const reference = doc(getCollection(firestore, 'payoutMethods'), method.id);
  return commitLimitedWrite(firestore, {
    userId: method.userId,
    collectionName: 'payoutMethods',
    documentIds: [method.id],
    addWrites: (batch) => batch.set(reference, method),
  });
}

export function deletePayoutMethod(
  firestore: Firestore,
  userId: string,
  methodId: string,
): Promise<void> {
  const reference = doc(getCollection(firestore, 'payoutMethods'), methodId);
  return commitLimitedWrite(firestore, {
    userId,
    collectionName: 'payoutMethods',
    documentIds: [methodId],
    addWrites: (batch) => batch.delete(reference),
  });
}
