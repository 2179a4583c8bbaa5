import type { ClosedTrade, PhaseScope, ServerDay } from '@phasecrest/domain';
import { orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';

import { getAccountCollection } from '../firebase/collections';
import { fetchPage, type DocumentCursor, type Page } from '../firebase/queries';

const LIST_PAGE_SIZE = 30;
const EXPORT_PAGE_SIZE = 500;

export interface TradeSelection extends Pick<PhaseScope, 'accountId' | 'phase'> {
  /** Of `closeTime`. */
  sortDirection: 'asc' | 'desc';
  closeDay?: ServerDay;
}

function createTradeQuery(
  firestore: Firestore,
  { accountId, phase, sortDirection, closeDay }: TradeSelection,
): Query<ClosedTrade> {
  const phaseQuery = query(
    getAccountCollection(firestore, accountId, 'trades'),
    where('phase', '==', phase),
    orderBy('closeTime', sortDirection),
  );
  return closeDay === undefined ? phaseQuery : query(phaseQuery, where('closeDay', '==', closeDay));
}

export function fetchTradePage(
  firestore: Firestore,
  selection: TradeSelection,
  cursor: DocumentCursor | null,
): Promise<Page<ClosedTrade>> {
  return fetchPage(createTradeQuery(firestore, selection), LIST_PAGE_SIZE, cursor);
}

export async function fetchAllTrades(
  firestore: Firestore,
  selection: TradeSelection,
): Promise<ClosedTrade[]> {
  const tradeQuery = createTradeQuery(firestore, selection);
  const trades: ClosedTrade[] = [];
  let cursor: DocumentCursor | null = null;
  do {
    const page: Page<ClosedTrade> = await fetchPage(tradeQuery, EXPORT_PAGE_SIZE, cursor);
    trades.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return trades;
}
