import {
  getDataUpdatedAt,
  type EpochMs,
  type ShardHeartbeat,
  type TradingAccount,
} from '@phasecrest/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

interface AccountEntry {
  account: TradingAccount;
  /** Stored with the figures, so that a later heartbeat never dates a copy that was not listening. */
  updatedAt: EpochMs | null;
}

export interface AccountsState {
  entriesById: Record<string, AccountEntry>;
  /** The trader's accounts, newest first. Null until the list has loaded once. */
  accountIds: string[] | null;
  selectedAccountId: string | null;
}

export const accountsStore = createStore<AccountsState>(() => ({
  entriesById: {},
  accountIds: null,
  selectedAccountId: null,
}));

/** Keeps the identity of every unchanged value, so that its readers do not render again. */
function updateState(changes: Partial<AccountsState>): void {
  accountsStore.setState((state) => replaceEqualDeep(state, { ...state, ...changes }));
}

function createEntries(
  accounts: TradingAccount[],
  heartbeats: ShardHeartbeat[],
): AccountsState['entriesById'] {
  return Object.fromEntries(
    accounts.map((account) => [
      account.id,
      { account, updatedAt: getDataUpdatedAt(account, heartbeats) },
    ]),
  );
}

function findDefaultAccount(accounts: TradingAccount[]): TradingAccount | null {
  return accounts.find((account) => account.status === 'active') ?? accounts[0] ?? null;
}

export function storeAccounts(accounts: TradingAccount[], heartbeats: ShardHeartbeat[]): void {
  const { selectedAccountId } = accountsStore.getState();
  updateState({
    entriesById: createEntries(accounts, heartbeats),
    accountIds: accounts.map((account) => account.id),
    // Storing the default keeps Home on that account when it fails.
    selectedAccountId: selectedAccountId ?? findDefaultAccount(accounts)?.id ?? null,
  });
}

export function storeAccount(account: TradingAccount, heartbeats: ShardHeartbeat[]): void {
  const { entriesById } = accountsStore.getState();
  updateState({ entriesById: { ...entriesById, ...createEntries([account], heartbeats) } });
}

/** Chooses the account that Home shows. `accountId` may name one that has not arrived yet. */
export function selectAccount(accountId: string): void {
  updateState({ selectedAccountId: accountId });
}

export function clearAccounts(): void {
  accountsStore.setState(accountsStore.getInitialState());
}

export function getAccounts(state: AccountsState): TradingAccount[] | undefined {
  return state.accountIds?.flatMap((accountId) => state.entriesById[accountId]?.account ?? []);
}

export function getSelectedAccount(state: AccountsState): TradingAccount | null {
  const accounts = getAccounts(state) ?? [];
  return accounts.find(({ id }) => id === state.selectedAccountId) ?? findDefaultAccount(accounts);
}
