import type { ExchangeRate, Payout } from '@phasecrest/domain';
import { doc, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from '../firebase/collections';
import { findDocument } from '../firebase/queries';
import {
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from '../firebase/subscriptions';

/** Emits the user's latest `maxCount` payouts, newest first. */
export function subscribeToPayouts(
  firestore: Firestore,
  userId: string,
  maxCount: number,
  observer: Observer<Payout[]>,
): Unsubscribe {
  const payouts = query(
    getCollection(firestore, 'payouts'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(maxCount),
  );
  return subscribeToQuery(payouts, observer);
}

export function subscribeToPayout(
  firestore: Firestore,
  payoutId: string,
  observer: Observer<Payout>,
): Unsubscribe {
  return subscribeToDocument(doc(getCollection(firestore, 'payouts'), payoutId), observer);
}

export function findExchangeRate(
  firestore: Firestore,
  currency: string,
): Promise<ExchangeRate | null> {
  return findDocument(doc(getCollection(firestore, 'exchangeRates'), currency));
}
