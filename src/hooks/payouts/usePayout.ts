import type { Payout } from '@phasecrest/domain';

import { subscribeToPayout } from '../../services/payouts/payouts';
import type { Resource } from '../resource';
import { useServices } from '../useServices';
import { useSubscription } from '../useSubscription';

export function usePayout(payoutId: string): Resource<Payout> {
  const { firestore } = useServices();

  return useSubscription({
    key: ['payout', payoutId],
    subscribe: (observer) => subscribeToPayout(firestore, payoutId, observer),
  });
}
