import type { ShardHeartbeat, TradingAccount } from '@phasecrest/domain';
import { useShallow } from 'zustand/react/shallow';

import type { Resource } from './resource';
import { useAccountsState } from './useAccountsState';
import { useListener } from './useListener';
import { useServices } from './useServices';
import { useUserId } from './useUserId';
import { subscribeToAccounts } from '../services/accounts/accountSubscriptions';
import { getAccounts, storeAccounts } from '../stores/accountsStore';

/** Returns the trader's accounts, newest first: the latest 20, and every older one that has not failed. */
export function useAccounts(): Resource<TradingAccount[]> {
  const { firestore } = useServices();
  const userId = useUserId();

  return useListener<[TradingAccount[], ShardHeartbeat[]], TradingAccount[]>({
    key: userId,
    subscribe: (observer) => subscribeToAccounts(firestore, userId, observer),
    onUpdate: ([accounts, heartbeats]) => storeAccounts(accounts, heartbeats),
    data: useAccountsState(useShallow(getAccounts)),
  });
}
