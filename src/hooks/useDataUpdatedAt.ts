import type { EpochMs, TradingAccount } from '@phasecrest/domain';

import { useAccountsState } from './useAccountsState';

/** Returns when the feed last confirmed an account from `useAccounts` or `useAccount`, or null if never. */
export function useDataUpdatedAt(account: Pick<TradingAccount, 'id'> | null): EpochMs | null {
  return useAccountsState((state) =>
    account === null ? null : (state.entriesById[account.id]?.updatedAt ?? null),
  );
}
