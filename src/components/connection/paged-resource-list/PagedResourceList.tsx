import type { ComponentProps, ReactElement } from 'react';

import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { PagedResource } from '../../../hooks/usePagedQuery';
import { PagedList } from '../../ui/paged-list/PagedList';
import { EmptyListView } from '../empty-list-view/EmptyListView';

type PagedResourceListProps<Item> = Pick<
  ComponentProps<typeof PagedList<Item>>,
  'renderItem' | 'getItemKey' | 'separator' | 'header' | 'emptyState'
> & { resource: PagedResource<{ items: Item[]; nextCursor: unknown }> };

/** A `PagedList` that takes its items, paging, refresh and error states from `usePagedQuery`. */
export function PagedResourceList<Item>({
  resource,
  emptyState,
  ...listProps
}: PagedResourceListProps<Item>): ReactElement {
  const getErrorMessage = useErrorMessage();
  return (
    <PagedList
      {...listProps}
      items={resource.data ?? []}
      emptyState={<EmptyListView resource={resource}>{emptyState}</EmptyListView>}
      errorMessage={resource.refreshError && getErrorMessage(resource.refreshError)}
      onRetry={resource.retry}
      hasMore={resource.hasMore}
      isLoadingMore={resource.isLoadingMore}
      onLoadMore={resource.loadMore}
      isRefreshing={resource.isRefreshing}
      onRefresh={resource.refresh}
    />
  );
}
