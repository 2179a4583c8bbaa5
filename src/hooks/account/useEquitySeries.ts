import {
  createEquitySeries,
  getEquityWindow,
  type EquityHistory,
  type EquityRange,
  type EquitySample,
  type PhaseRecord,
  type TradingAccount,
} from '@phasecrest/domain';

import { subscribeToEquityHistory } from '../../services/accounts/accountHistory';
import type { Resource } from '../resource';
import { useDataUpdatedAt } from '../useDataUpdatedAt';
import { useServices } from '../useServices';
import { useSubscription } from '../useSubscription';

/** Returns the live chart samples of the account's current phase, which `phaseRecord` describes. */
export function useEquitySeries(
  account: TradingAccount,
  phaseRecord: PhaseRecord,
  range: EquityRange,
): Resource<EquitySample[]> {
  const { firestore } = useServices();
  const updatedAt = useDataUpdatedAt(account);
  const phaseStartedAt = phaseRecord.startedAt;
  const equityWindow = getEquityWindow(range, account, phaseStartedAt);
  const history = useSubscription<EquityHistory>({
    key: ['equityHistory', account.id, phaseRecord.phase, equityWindow],
    subscribe: (observer) =>
      subscribeToEquityHistory(firestore, phaseRecord, equityWindow, observer),
  });

  if (history.status !== 'ready') return history;
  const samples = createEquitySeries({ account, history: history.data, phaseStartedAt, updatedAt });
  return { ...history, data: samples };
}
