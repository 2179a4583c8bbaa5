import type { ClosedTrade, PhaseRecord } from '@phasecrest/domain';
import { useEffect, useRef } from 'react';

import type { Page } from '../../services/firebase/queries';
import { fetchTradePage, type TradeSelection } from '../../services/trades/closedTrades';
import { usePagedQuery, type PagedResource } from '../usePagedQuery';
import { useServices } from '../useServices';

export type TradeListOptions = Pick<TradeSelection, 'sortDirection' | 'closeDay'>;

/** Returns a phase's closed trades page by page, and reloads them when another trade closes. */
export function useClosedTrades(
  { accountId, phase, performance }: PhaseRecord,
  options: TradeListOptions,
): PagedResource<Page<ClosedTrade>> {
  const { firestore } = useServices();
  const selection = { accountId, phase, ...options };
  const trades = usePagedQuery<Page<ClosedTrade>>({
    key: ['closedTrades', selection],
    fetchPage: (cursor) => fetchTradePage(firestore, selection, cursor),
  });

  const { closedTradeCount } = performance;
  const loadedTradeCount = useRef(closedTradeCount);
  const reloadTrades = trades.retry;
  useEffect(() => {
    if (loadedTradeCount.current === closedTradeCount) return;
    loadedTradeCount.current = closedTradeCount;
    reloadTrades();
  }, [closedTradeCount, reloadTrades]);

  return trades;
}
