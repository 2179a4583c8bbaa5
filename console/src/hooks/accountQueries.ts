import type {
  Breach,
  Order,
  Phase,
  PhaseRecord,
  TradeDocument,
  TradingAccount,
} from '@phasecrest/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { usePagedList, type PagedList } from './usePagedList';
import { useServerQuery } from './useServerQuery';
import {
  fetchClosedTrades,
  fetchPhaseRecords,
  fetchTraderAccounts,
  fetchTraderOrders,
  findBreach,
} from '../services/accounts';
import { searchAccounts, type AccountFilters } from '../services/accountSearch';

export function useAccountSearch(filters: AccountFilters): PagedList<TradingAccount> {
  return usePagedList(['accounts', filters], (services, cursor) =>
    searchAccounts(services, filters, cursor),
  );
}

export function useTraderAccounts(userId: string): PagedList<TradingAccount> {
  return usePagedList(
    ['traderAccounts', userId],
    (services, cursor) => fetchTraderAccounts(services, userId, cursor),
    'accountsAfter',
  );
}

export function useTraderOrders(userId: string): PagedList<Order> {
  return usePagedList(
    ['traderOrders', userId],
    (services, cursor) => fetchTraderOrders(services, userId, cursor),
    'ordersAfter',
  );
}

export function usePhaseRecords(accountId: string): UseQueryResult<PhaseRecord[]> {
  return useServerQuery(['phaseRecords', accountId], (services) =>
    fetchPhaseRecords(services, accountId),
  );
}

export function useClosedTrades(accountId: string, phase: Phase): PagedList<TradeDocument> {
  return usePagedList(['closedTrades', accountId, phase], (services, cursor) =>
    fetchClosedTrades(services, accountId, phase, cursor),
  );
}

export function useBreach(accountId: string, breachId: string): UseQueryResult<Breach | null> {
  return useServerQuery(['breach', accountId, breachId], (services) =>
    findBreach(services, accountId, breachId),
  );
}
