import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createResource, type Resource } from './resource';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import {
  createOfflineError,
  toRequestError,
  type RequestError,
} from '../services/requests/RequestError';

export type RefreshableResource<Data> = Resource<Data> & {
  /** `refresh` and `isRefreshing` drive a list's pull to refresh. */
  refresh: () => void;
  isRefreshing: boolean;
  /** Why the latest refresh or next page failed, while earlier data is still shown. */
  refreshError: RequestError | null;
};

type QueryState = Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): Promise<unknown> };

/** Adapts a TanStack query for `useOneShotQuery` and `usePagedQuery`. */
export function useQueryResource<Data>(
  data: Data | undefined,
  { error, isFetching, refetch }: QueryState,
): RefreshableResource<Data> {
  const { crashReporter } = useServices();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    if (error !== null && toRequestError(error).code === 'unknown')
      crashReporter.reportError(error);
  }, [crashReporter, error]);

  function refreshData(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  const requestError = error === null || isFetching ? null : toRequestError(error);
  return {
    ...createResource(data, isOnline ? requestError : createOfflineError(), () => void refetch()),
    refresh: refreshData,
    // Offline, the query pauses until the device reconnects.
    isRefreshing: isRefreshing && isOnline,
    refreshError: data === undefined ? null : requestError,
  };
}
