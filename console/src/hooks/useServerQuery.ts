import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from './useServices';
import type { ConsoleServices } from '../services/consoleServices';

export type RefreshOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'refetchInterval' | 'staleTime' | 'gcTime' | 'placeholderData'
>;

/** `queryKey` must hold every value that `fetchData` depends on. */
export function useServerQuery<Data>(
  queryKey: QueryKey,
  fetchData: (services: ConsoleServices) => Promise<Data>,
  options?: RefreshOptions<NoInfer<Data>>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ ...options, queryKey, queryFn: () => fetchData(services) });
}
