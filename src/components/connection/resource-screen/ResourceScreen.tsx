import type { ReactElement } from 'react';

import type { Resource } from '../../../hooks/resource';
import { ScreenContainer } from '../../ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../../ui/skeleton/SkeletonCards';
import { ResourceView } from '../resource-view/ResourceView';

interface ResourceScreenProps<Data> {
  resource: Resource<Data>;
  skeletonHeights: number[];
  children: (data: Data) => ReactElement;
}

/** A `ResourceView` for content that renders its own `ScreenContainer`, such as a form with a footer. */
export function ResourceScreen<Data>({
  resource,
  skeletonHeights,
  children,
}: ResourceScreenProps<Data>): ReactElement {
  if (resource.status === 'ready') return children(resource.data);
  return (
    <ScreenContainer>
      <ResourceView resource={resource} skeleton={<SkeletonCards heights={skeletonHeights} />}>
        {children}
      </ResourceView>
    </ScreenContainer>
  );
}
