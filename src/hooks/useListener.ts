import { useCallback, useEffect, useRef, useState } from 'react';

import { createResource, type Resource } from './resource';
import { useIsOnline } from './useIsOnline';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';
import type { Subscribe } from '../services/firebase/subscriptions';
import { createOfflineError, type RequestError } from '../services/requests/RequestError';
import { createTimeoutError, REQUEST_TIMEOUT_MS } from '../services/requests/sendRequest';

interface ListenerOptions<Update, Data> {
  /** The listener restarts when this changes. */
  key: string;
  subscribe: Subscribe<Update>;
  /** Stores an update where the caller reads `data` from. */
  onUpdate: (update: Update) => void;
  data: Data | undefined;
}

/**
 * Runs a listener while the screen is active and the device is online, and derives the loading
 * and error states. The caller owns the data: `useSubscription` in state, `useAccounts` in a store.
 */
export function useListener<Update, Data>(options: ListenerOptions<Update, Data>): Resource<Data> {
  const { key, data } = options;
  const { crashReporter } = useServices();
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<{ attemptId: string; error: RequestError } | null>(null);
  const attemptId = `${key}/${retryCount}`;

  const latestOptions = useRef(options);
  useEffect(() => {
    latestOptions.current = options;
  });

  useEffect(() => {
    if (!isScreenActive || !isOnline) return;
    const { subscribe, onUpdate } = latestOptions.current;
    const timer = setTimeout(
      () => setFailure({ attemptId, error: createTimeoutError() }),
      REQUEST_TIMEOUT_MS,
    );
    const unsubscribe = subscribe({
      onData(update) {
        clearTimeout(timer);
        setFailure(null);
        onUpdate(update);
      },
      onError(error) {
        clearTimeout(timer);
        setFailure({ attemptId, error });
        if (error.code === 'unknown') crashReporter.reportError(error);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [attemptId, crashReporter, isOnline, isScreenActive]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  const error = failure?.attemptId === attemptId ? failure.error : null;
  // A slow listener keeps running, so its data stays visible. A failed one delivers no more updates.
  if (error !== null && error.code !== 'timeout') return { status: 'error', error, retry };
  return createResource(data, isOnline ? error : createOfflineError(), retry);
}
