import {
  LIVE_ACCOUNT_STATUSES,
  type ShardHeartbeat,
  type TradingAccount,
} from '@phasecrest/domain';
import { doc, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from '../firebase/collections';
import {
  subscribeToBoth,
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
  type Unsubscribe,
} from '../firebase/subscriptions';

const RECENT_ACCOUNT_COUNT = 20;
const MAX_SHARD_COUNT = 128;

/** Emits the newest accounts, followed by every older one that has not failed. */
function subscribeToAccountList(
  firestore: Firestore,
  userId: string,
  { onData, onError }: Observer<TradingAccount[]>,
): Unsubscribe {
  const ownQuery = query(getCollection(firestore, 'accounts'), where('userId', '==', userId));
  const recentQuery = query(ownQuery, orderBy('createdAt', 'desc'), limit(RECENT_ACCOUNT_COUNT));
  const liveQuery = query(ownQuery, where('status', 'in', LIVE_ACCOUNT_STATUSES));

  let recentAccounts: TradingAccount[] = [];
  let liveAccounts: TradingAccount[] | undefined;
  let unsubscribeFromLive: Unsubscribe | undefined;

  function emitBothResults(): void {
    if (liveAccounts === undefined) return;
    const olderAccounts = liveAccounts
      .filter((account) => !recentAccounts.some(({ id }) => id === account.id))
      .sort((left, right) => right.createdAt - left.createdAt);
    onData([...recentAccounts, ...olderAccounts]);
  }

  function handleLiveAccounts(accounts: TradingAccount[]): void {
    liveAccounts = accounts;
    emitBothResults();
  }

  function handleRecentAccounts(accounts: TradingAccount[]): void {
    recentAccounts = accounts;
    if (accounts.length < RECENT_ACCOUNT_COUNT) {
      onData(accounts);
      return;
    }
    unsubscribeFromLive ??= subscribeToQuery(liveQuery, { onData: handleLiveAccounts, onError });
    emitBothResults();
  }

  const unsubscribeFromRecent = subscribeToQuery(recentQuery, {
    onData: handleRecentAccounts,
    onError,
  });
  return () => {
    unsubscribeFromRecent();
    unsubscribeFromLive?.();
  };
}

function subscribeToHeartbeats(
  firestore: Firestore,
  observer: Observer<ShardHeartbeat[]>,
): Unsubscribe {
  const heartbeats = getCollection(firestore, 'syncShards');
  return subscribeToQuery(query(heartbeats, limit(MAX_SHARD_COUNT)), observer);
}

export function subscribeToAccounts(
  firestore: Firestore,
  userId: string,
  observer: Observer<[TradingAccount[], ShardHeartbeat[]]>,
): Unsubscribe {
  return subscribeToBoth<TradingAccount[], ShardHeartbeat[]>(
    (listObserver) => subscribeToAccountList(firestore, userId, listObserver),
    (heartbeatObserver) => subscribeToHeartbeats(firestore, heartbeatObserver),
    observer,
  );
}

export function subscribeToAccount(
  firestore: Firestore,
  accountId: string,
  observer: Observer<[TradingAccount, ShardHeartbeat[]]>,
): Unsubscribe {
  const reference = doc(getCollection(firestore, 'accounts'), accountId);
  return subscribeToBoth<TradingAccount, ShardHeartbeat[]>(
    (accountObserver) => subscribeToDocument(reference, accountObserver),
    (heartbeatObserver) => subscribeToHeartbeats(firestore, heartbeatObserver),
    observer,
  );
}
