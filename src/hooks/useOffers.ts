import type { Offer } from '@phasecrest/domain';

import type { Resource } from './resource';
import { useServices } from './useServices';
import { useSubscription } from './useSubscription';
import { subscribeToOffers } from '../services/catalog/offers';

export function useOffers(): Resource<Offer[]> {
  const { firestore } = useServices();
  return useSubscription<Offer[]>({
    key: ['offers'],
    subscribe: (observer) => subscribeToOffers(firestore, observer),
  });
}
