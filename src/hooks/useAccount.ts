import type { ShardHeartbeat, TradingAccount } from '@phasecrest/domain';

import type { Resource } from './resource';
import { useAccountsState } from './useAccountsState';
import { useListener } from './useListener';
import { useServices } from './useServices';
import { subscribeToAccount } from '../services/accounts/accountSubscriptions';
import { storeAccount } from '../stores/accountsStore';

/** Returns one live account. It is ready at once, also offline, if Home has loaded it. */
export function useAccount(accountId: string): Resource<TradingAccount> {
  const { firestore } = useServices();

  return useListener<[TradingAccount, ShardHeartbeat[]], TradingAccount>({
    key: accountId,
    subscribe: (observer) => subscribeToAccount(firestore, accountId, observer),
    onUpdate: ([account, heartbeats]) => storeAccount(account, heartbeats),
    data: useAccountsState((state) => state.entriesById[accountId]?.account),
  });
}
