import type { Breach } from '@phasecrest/domain';

import { subscribeToBreach } from '../../services/breaches/breaches';
import type { Resource } from '../resource';
import { useServices } from '../useServices';
import { useSubscription } from '../useSubscription';

export function useBreach(accountId: string, breachId: string): Resource<Breach> {
  const { firestore } = useServices();
  return useSubscription<Breach>({
    key: ['breach', accountId, breachId],
    subscribe: (observer) => subscribeToBreach(firestore, accountId, breachId, observer),
    isPersisted: true,
  });
}
