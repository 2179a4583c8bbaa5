import { hashKey, replaceEqualDeep, type QueryKey } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Resource } from './resource';
import { useListener } from './useListener';
import { readUserCache, writeUserCache } from '../services/cache/userCache';
import type { Subscribe } from '../services/firebase/subscriptions';
import { useSessionStore } from '../stores/sessionStore';

interface SubscriptionOptions<Data> {
  /** A name followed by every value that `subscribe` depends on, apart from the user id. */
  key: QueryKey;
  subscribe: Subscribe<Data>;
  /** Keeps the latest data on the device, for this user, and shows it until the server answers. */
  isPersisted?: boolean;
  /** Shows the previous key's data while the next loads, as when a list's limit grows. */
  keepsPreviousData?: boolean;
}

/** Returns live server data. The listener runs only while the screen is active. */
export function useSubscription<Data>(options: SubscriptionOptions<Data>): Resource<Data> {
  const { subscribe, isPersisted = false, keepsPreviousData = false } = options;
  const key = hashKey(options.key);
  const userId = useSessionStore((session) => session.user?.id ?? null);
  const [entry, setEntry] = useState<{ key: string; data: Data | undefined } | null>(null);

  useEffect(() => {
    if (!isPersisted) return;
    let isCancelled = false;
    void readUserCache<Data>(userId, key).then((data) => {
      if (!isCancelled) setEntry((current) => (current?.key === key ? current : { key, data }));
    });
    return () => {
      isCancelled = true;
    };
  }, [isPersisted, key, userId]);

  function storeData(data: Data): void {
    setEntry((current) => replaceEqualDeep(current, { key, data }));
    if (isPersisted) void writeUserCache(userId, key, data);
  }

  const visibleEntry = entry?.key === key || keepsPreviousData ? entry : null;
  const resource = useListener({ key, subscribe, onUpdate: storeData, data: visibleEntry?.data });

  const isReadingCache = isPersisted && visibleEntry === null;
  return isReadingCache ? { status: 'loading', retry: resource.retry } : resource;
}
