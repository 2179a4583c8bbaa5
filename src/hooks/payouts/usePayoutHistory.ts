import type { Payout } from '@phasecrest/domain';
import { useState } from 'react';

import { subscribeToPayouts } from '../../services/payouts/payouts';
import type { Resource } from '../resource';
import { useServices } from '../useServices';
import { useSubscription } from '../useSubscription';
import { useUserId } from '../useUserId';

const PAGE_SIZE = 20;

/** Returns the trader's live payouts, newest first. `loadMore` extends the list by a page. */
export function usePayoutHistory(): Resource<Payout[]> & {
  hasMore: boolean;
  loadMore: () => void;
} {
  const { firestore } = useServices();
  const userId = useUserId();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const payouts = useSubscription<Payout[]>({
    key: ['payouts', maxCount],
    subscribe: (observer) => subscribeToPayouts(firestore, userId, maxCount, observer),
    keepsPreviousData: true,
  });

  return {
    ...payouts,
    hasMore: payouts.data?.length === maxCount,
    loadMore: () => setMaxCount(maxCount + PAGE_SIZE),
  };
}
