import { hashKey, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useSearchParams } from 'react-router-dom';

import { useServerQuery } from './useServerQuery';
import type { ConsoleServices } from '../services/consoleServices';
import type { Page, PageCursor } from '../services/firebase/pages';

export const DEFAULT_CURSOR_PARAMETER = 'after';

export interface PagedList<Item> {
  query: UseQueryResult<Page<Item>>;
  pageNumber: number;
  hasNextPage: boolean;
  openNextPage: () => void;
  openPreviousPage: () => void;
}

/**
 * The URL holds one cursor per page turned, so a reload or a shared link shows the same page.
 * A second list on the same page needs its own `cursorParameter`.
 */
export function usePagedList<Item>(
  listKey: QueryKey,
  fetchItems: (services: ConsoleServices, cursor: PageCursor) => Promise<Page<Item>>,
  cursorParameter = DEFAULT_CURSOR_PARAMETER,
): PagedList<Item> {
  const [searchParams, setSearchParams] = useSearchParams();
  const cursors = searchParams.getAll(cursorParameter);
  const cursor = cursors.at(-1) ?? null;
  const listHash = hashKey(listKey);
  const query = useServerQuery([listHash, cursor], (services) => fetchItems(services, cursor), {
    // Keeping the rows while the next page loads also keeps keyboard focus on the page buttons.
    placeholderData: (page, previousQuery) =>
      previousQuery?.queryKey[0] === listHash ? page : undefined,
  });
  const nextCursor = query.isPlaceholderData ? null : (query.data?.nextCursor ?? null);

  function setCursors(newCursors: string[]): void {
    const newParams = new URLSearchParams(searchParams);
    newParams.delete(cursorParameter);
    for (const newCursor of newCursors) newParams.append(cursorParameter, newCursor);
    setSearchParams(newParams, { preventScrollReset: true });
  }

  return {
    query,
    pageNumber: cursors.length + 1,
    hasNextPage: nextCursor !== null,
    openNextPage: () => {
      if (nextCursor !== null) setCursors([...cursors, nextCursor]);
    },
    openPreviousPage: () => setCursors(cursors.slice(0, -1)),
  };
}
