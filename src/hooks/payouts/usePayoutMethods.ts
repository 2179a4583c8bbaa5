import type { PayoutMethod } from '@phasecrest/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { subscribeToPayoutMethods } from '../../services/payouts/payoutMethods';
import type { Resource } from '../resource';
import { useListener } from '../useListener';
import { useServices } from '../useServices';
import { useUserId } from '../useUserId';

const QUERY_KEY = ['payoutMethods'];

/**
 * Returns the trader's methods, newest first. Screens share the list through the in-memory query
 * cache, so the screen below the form has a saved method before its own listener restarts.
 */
export function usePayoutMethods(): Resource<PayoutMethod[]> {
  const { firestore } = useServices();
  const userId = useUserId();
  const queryClient = useQueryClient();
  const { data } = useQuery<PayoutMethod[]>({ queryKey: QUERY_KEY, queryFn: skipToken });

  return useListener<PayoutMethod[], PayoutMethod[]>({
    key: userId,
    subscribe: (observer) => subscribeToPayoutMethods(firestore, userId, observer),
    onUpdate: (methods) => queryClient.setQueryData(QUERY_KEY, methods),
    data,
  });
}
