import {
  PHASES,
  type Breach,
  type Order,
  type Phase,
  type PhaseRecord,
  type TradeDocument,
  type TradingAccount,
} from '@phasecrest/domain';

import type { ConsoleServices } from './consoleServices';
import { getAccountCollection, getCollection } from './firebase/collections';
import { fetchLatestItems, fetchPage, type Page, type PageCursor } from './firebase/pages';
import { fetchDocuments, filterByFields, findDocument } from './firebase/queries';

const TRADE_PAGE_SIZE = 10;

export function fetchTraderAccounts(
  services: ConsoleServices,
  userId: string,
  cursor: PageCursor,
): Promise<Page<TradingAccount>> {
  return fetchLatestItems(filterByFields(getCollection(services, 'accounts'), { userId }), cursor);
}

export function fetchTraderOrders(
  services: ConsoleServices,
  userId: string,
  cursor: PageCursor,
): Promise<Page<Order>> {
  return fetchLatestItems(filterByFields(getCollection(services, 'orders'), { userId }), cursor);
}

/** Returns the phases that the account has reached, in order. */
export async function fetchPhaseRecords(
  services: ConsoleServices,
  accountId: string,
): Promise<PhaseRecord[]> {
  const records = await fetchDocuments(
    getAccountCollection(services, accountId, 'phaseRecords'),
    PHASES.length,
  );
  return records.sort((left, right) => PHASES.indexOf(left.phase) - PHASES.indexOf(right.phase));
}

export function fetchClosedTrades(
  services: ConsoleServices,
  accountId: string,
  phase: Phase,
  cursor: PageCursor,
): Promise<Page<TradeDocument>> {
  return fetchPage(filterByFields(getAccountCollection(services, accountId, 'trades'), { phase }), {
    sortField: 'closeTime',
    direction: 'desc',
    cursor,
    pageSize: TRADE_PAGE_SIZE,
  });
}

export function findBreach(
  services: ConsoleServices,
  accountId: string,
  breachId: string,
): Promise<Breach | null> {
  return findDocument(getAccountCollection(services, accountId, 'breaches'), breachId);
}
