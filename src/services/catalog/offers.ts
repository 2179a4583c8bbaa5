import {
  createOffer,
  type ChallengeProduct,
  type Offer,
  type PublishedDocument,
} from '@phasecrest/domain';
import { documentId, limit, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from '../firebase/collections';
import {
  subscribeToBoth,
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from '../firebase/subscriptions';

const MAX_PRODUCT_COUNT = 200;

/** Emits the offer of each active product, smallest account size first. */
export function subscribeToOffers(
  firestore: Firestore,
  { onData, onError }: Observer<Offer[]>,
): Unsubscribe {
  const productsQuery = query(
    getCollection(firestore, 'products'),
    where('active', '==', true),
    limit(MAX_PRODUCT_COUNT),
  );
  // Unlike a document subscription, a query does not fail while no terms are published.
  const termsQuery = query(
    getCollection(firestore, 'documents'),
    where(documentId(), '==', 'terms'),
  );

  return subscribeToBoth<ChallengeProduct[], PublishedDocument[]>(
    (observer) => subscribeToQuery(productsQuery, observer),
    (observer) => subscribeToQuery(termsQuery, observer),
    {
      onData([products, [terms = null]]) {
        const offers = products.map((product) => createOffer(product, terms));
        onData(offers.sort((left, right) => left.rules.sizeCents - right.rules.sizeCents));
      },
      onError,
    },
  );
}
