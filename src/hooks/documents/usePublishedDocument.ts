import type { DocumentKey, PublishedDocument } from '@phasecrest/domain';

import type { Timestamped } from '../../services/cache/timestamped';
import { subscribeToPublishedDocument } from '../../services/documents/documents';
import type { Resource } from '../resource';
import { useServices } from '../useServices';
import { useSubscription } from '../useSubscription';

/** Returns the version cached on the device until the server delivers the current one. */
export function usePublishedDocument(key: DocumentKey): Resource<Timestamped<PublishedDocument>> {
  const { firestore } = useServices();
  return useSubscription({
    key: ['document', key],
    subscribe: (observer) => subscribeToPublishedDocument(firestore, key, observer),
    isPersisted: true,
  });
}
