import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useIsScreenActive } from './useIsScreenActive';
import type { QueryOptions } from './useOneShotQuery';
import { useQueryResource, type RefreshableResource } from './useQueryResource';
import type { Page } from '../services/firebase/queries';

type AnyPage = Page<unknown, unknown>;

export type PagedResource<ResultPage extends AnyPage> = RefreshableResource<ResultPage['items']> & {
  /** Gives access to a response's fields other than `items`. */
  firstPage: ResultPage | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Does nothing during a request or after the last page, so it suits `onEndReached`. */
  loadMore: () => void;
};

/** A refetch reloads every cached page, so a list that starts again at its top keeps only the first. */
function dropLaterPages(client: QueryClient, queryHash: string): void {
  const query = client.getQueryCache().get<InfiniteData<AnyPage>>(queryHash);
  if (query?.state.data === undefined) return;
  const { pages, pageParams } = query.state.data;
  client.setQueryData(
    query.queryKey,
    { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) },
    { updatedAt: query.state.dataUpdatedAt },
  );
}

/** Returns the items of all loaded pages. `fetchPage` receives null for the first page. */
export function usePagedQuery<ResultPage extends AnyPage>(
  options: QueryOptions & {
    fetchPage: (cursor: ResultPage['nextCursor'] | null) => Promise<ResultPage>;
  },
): PagedResource<ResultPage> {
  const query = useInfiniteQuery({
    queryKey: options.key,
    queryFn: ({ pageParam }) => options.fetchPage(pageParam),
    initialPageParam: null as ResultPage['nextCursor'] | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    staleTime: options.staleTimeMs,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsScreenActive(),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const resource = useQueryResource(items, query);

  const client = useQueryClient();
  const queryHash = hashKey(options.key);
  useEffect(() => () => dropLaterPages(client, queryHash), [client, queryHash]);

  function reloadFirstPage(): void {
    dropLaterPages(client, queryHash);
    resource.refresh();
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return {
    ...resource,
    refresh: reloadFirstPage,
    firstPage: pages?.[0],
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore,
  };
}
