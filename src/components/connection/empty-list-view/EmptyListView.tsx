import type { ReactElement, ReactNode } from 'react';

import type { Resource } from '../../../hooks/resource';
import { SkeletonCards } from '../../ui/skeleton/SkeletonCards';
import { ResourceView } from '../resource-view/ResourceView';

const SKELETON_HEIGHTS = [56, 56, 56, 56, 56, 56];

interface EmptyListViewProps {
  resource: Resource<unknown>;
  children: ReactNode;
}

/** Fills a list without rows with its loading, offline or error state, or `children` once loaded. */
export function EmptyListView({ resource, children }: EmptyListViewProps): ReactElement {
  return (
    <ResourceView resource={resource} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
      {() => children}
    </ResourceView>
  );
}
