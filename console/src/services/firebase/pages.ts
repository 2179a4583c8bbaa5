import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  type OrderByDirection,
  type Query,
} from 'firebase/firestore';

const DEFAULT_PAGE_SIZE = 20;
const SHORT_PAGE_SIZE = 5;
const CURSOR_PATTERN = /^(\d+)_([^/]+)$/;

/** The sort value and id of the previous page's last document, as `<value>_<id>`. Null on the first page. */
export type PageCursor = string | null;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor;
  /** A search has more matches than its pages cover. */
  isTruncated?: boolean;
}

interface PageRequest<Data> {
  /** A field that holds a non-negative integer. */
  sortField: keyof Data & string;
  direction: OrderByDirection;
  cursor: PageCursor;
  pageSize?: number;
}

/** A malformed cursor, as from a truncated link, gives the first page. */
export async function fetchPage<Data>(
  source: Query<Data>,
  { sortField, direction, cursor, pageSize = DEFAULT_PAGE_SIZE }: PageRequest<Data>,
): Promise<Page<Data>> {
  const cursorMatch = cursor?.match(CURSOR_PATTERN);
  const { docs } = await getDocsFromServer(
    query(
      source,
      orderBy(sortField, direction),
      orderBy(documentId(), direction),
      ...(cursorMatch ? [startAfter(Number(cursorMatch[1]), cursorMatch[2])] : []),
      // The extra document shows whether a next page exists.
      limit(pageSize + 1),
    ),
  );
  const lastSnapshot = docs.length > pageSize ? docs[pageSize - 1] : undefined;
  return {
    items: docs.slice(0, pageSize).map((snapshot) => snapshot.data()),
    nextCursor: lastSnapshot ? `${lastSnapshot.get(sortField)}_${lastSnapshot.id}` : null,
  };
}

/** A short page, newest first, for a list that shares its screen with others. */
export function fetchLatestItems<Data extends { createdAt: number }>(
  source: Query<Data>,
  cursor: PageCursor,
): Promise<Page<Data>> {
  return fetchPage(source, {
    sortField: 'createdAt',
    direction: 'desc',
    cursor,
    pageSize: SHORT_PAGE_SIZE,
  });
}
