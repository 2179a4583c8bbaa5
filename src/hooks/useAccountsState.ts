import { useSyncExternalStore } from 'react';

import { useIsScreenActive } from './useIsScreenActive';
import { accountsStore, type AccountsState } from '../stores/accountsStore';

function skipSubscription(): () => void {
  return () => undefined;
}

/** Reads the accounts store. An inactive screen is not subscribed, so equity updates never render it. */
export function useAccountsState<Value>(selectValue: (state: AccountsState) => Value): Value {
  const isScreenActive = useIsScreenActive();
  return useSyncExternalStore(isScreenActive ? accountsStore.subscribe : skipSubscription, () =>
    selectValue(accountsStore.getState()),
  );
}
