import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import type { Section } from '../../../navigation/paths';
import { QueryView } from '../../ui/query-view/QueryView';
import { NotFound } from '../not-found/NotFound';

export const PAGE_SKELETON_HEIGHT = 480;

interface DetailViewProps<Item> {
  section: Section;
  query: UseQueryResult<Item | null>;
  children: (item: Item) => ReactNode;
}

/** Remounts its content for each item, so that no draft or open dialog carries over to another. */
export function DetailView<Item extends { id: string }>({
  section,
  query,
  children,
}: DetailViewProps<Item>): ReactElement {
  return (
    <QueryView query={query} skeletonHeight={PAGE_SKELETON_HEIGHT}>
      {(item) =>
        item ? <Fragment key={item.id}>{children(item)}</Fragment> : <NotFound section={section} />
      }
    </QueryView>
  );
}
