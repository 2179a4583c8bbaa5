import type { Breach, EquitySample } from '@phasecrest/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useServerQuery } from './useServerQuery';
import { fetchBreachEquitySeries } from '../services/breaches';

/** The points never change, so they are not polled. */
export function useBreachEquitySeries(
  breach: Breach,
  startBalanceCents: number,
): UseQueryResult<EquitySample[]> {
  return useServerQuery(
    ['breachEquitySeries', breach.accountId, breach.id],
    (services) => fetchBreachEquitySeries(services, breach, startBalanceCents),
    { staleTime: Infinity, refetchInterval: false },
  );
}
