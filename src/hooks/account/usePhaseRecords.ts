import type { PhaseRecord } from '@phasecrest/domain';

import { subscribeToPhaseRecords } from '../../services/accounts/accountHistory';
import type { Resource } from '../resource';
import { useServices } from '../useServices';
import { useSubscription } from '../useSubscription';

/** Returns the phases that the account has started, oldest first. */
export function usePhaseRecords(accountId: string): Resource<PhaseRecord[]> {
  const { firestore } = useServices();
  return useSubscription<PhaseRecord[]>({
    key: ['phaseRecords', accountId],
    subscribe: (observer) => subscribeToPhaseRecords(firestore, accountId, observer),
    isPersisted: true,
  });
}
