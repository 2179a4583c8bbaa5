import type { Breach, EquitySample } from '@phasecrest/domain';

import { fetchBreachEquitySeries } from '../../services/breaches/breaches';
import type { Resource } from '../resource';
import { useOneShotQuery } from '../useOneShotQuery';
import { useServices } from '../useServices';

/** The points commit with the breach and never change, so they are fetched once. */
export function useBreachEquitySeries(
  breach: Breach,
  startBalanceCents: number,
): Resource<EquitySample[]> {
  const { firestore } = useServices();
  return useOneShotQuery({
    key: ['breachEquitySeries', breach.accountId, breach.id],
    fetchData: () => fetchBreachEquitySeries(firestore, breach, startBalanceCents),
    staleTimeMs: Infinity,
  });
}
