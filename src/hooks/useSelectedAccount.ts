import type { TradingAccount } from '@phasecrest/domain';

import { useAccountsState } from './useAccountsState';
import { getSelectedAccount, selectAccount } from '../stores/accountsStore';

interface AccountSelection {
  /** Null until the accounts have loaded, and for a trader who has none. */
  account: TradingAccount | null;
  selectAccount: (accountId: string) => void;
}

/** Returns the account that Home shows. `useAccounts` on the same screen keeps it live. */
export function useSelectedAccount(): AccountSelection {
  return { account: useAccountsState(getSelectedAccount), selectAccount };
}
