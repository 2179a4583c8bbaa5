import type { Breach } from '@phasecrest/domain';

import { subscribeToBreaches } from '../../services/accounts/accountHistory';
import type { Resource } from '../resource';
import { useServices } from '../useServices';
import { useSubscription } from '../useSubscription';

/** Returns the account's breaches, newest first. */
export function useBreaches(accountId: string): Resource<Breach[]> {
  const { firestore } = useServices();
  return useSubscription<Breach[]>({
    key: ['breaches', accountId],
    subscribe: (observer) => subscribeToBreaches(firestore, accountId, observer),
  });
}
