import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';

import { useIsScreenActive } from './useIsScreenActive';
import { useQueryResource, type RefreshableResource } from './useQueryResource';

export interface QueryOptions {
  /** A name followed by every value that the request depends on, apart from the user id. */
  key: QueryKey;
  /** How long a result is reused without a request. By default each return to the screen refetches. */
  staleTimeMs?: number;
  /** Shows the previous key's data while the next loads. */
  keepsPreviousData?: boolean;
}

/** Returns server data that needs no listener. */
export function useOneShotQuery<Data>(
  options: QueryOptions & { fetchData: () => Promise<Data> },
): RefreshableResource<Data> {
  const query = useQuery({
    queryKey: options.key,
    queryFn: options.fetchData,
    staleTime: options.staleTimeMs,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsScreenActive(),
  });
  return useQueryResource(query.data, query);
}
