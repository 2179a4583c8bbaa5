import type { DocumentKey, PublishedDocument } from '@phasecrest/domain';
import { doc, type Firestore } from 'firebase/firestore';

import { addTimestamps, type Timestamped } from '../cache/timestamped';
import { getCollection } from '../firebase/collections';
import { subscribeToDocument, type Observer, type Unsubscribe } from '../firebase/subscriptions';

export function subscribeToPublishedDocument(
  firestore: Firestore,
  key: DocumentKey,
  observer: Observer<Timestamped<PublishedDocument>>,
): Unsubscribe {
  return subscribeToDocument(
    doc(getCollection(firestore, 'documents'), key),
    addTimestamps(observer),
  );
}
