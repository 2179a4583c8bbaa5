import { accountsStore, type AccountsState } from '../../stores/accountsStore';
import { useSessionStore } from '../../stores/sessionStore';
import { readUserCache, writeUserCache } from '../cache/userCache';

const CACHE_KEY = 'accounts';

export async function restoreAccounts(userId: string): Promise<void> {
  const cachedState = await readUserCache<AccountsState>(userId, CACHE_KEY);
  accountsStore.setState(cachedState ?? accountsStore.getInitialState());
}

/** Caches each change of the accounts store. Returns the function that stops it. */
export function persistAccountChanges(): () => void {
  return accountsStore.subscribe((state) => {
    const { user } = useSessionStore.getState();
    if (user !== null) void writeUserCache(user.id, CACHE_KEY, state);
  });
}
