import { SECOND_MS, type AuditEntry, type Payout, type PayoutStatus } from '@phasecrest/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useDocument } from './useDocument';
import { usePagedList, type PagedList } from './usePagedList';
import { useServerQuery } from './useServerQuery';
import { findPayoutApproval } from '../services/auditLog';
import { fetchAccountPayouts, fetchEarlierPayouts, fetchPayouts } from '../services/payouts';

/** An operator waits on this page for the debit, and must notice a colleague's decision. */
const PAYOUT_REFETCH_INTERVAL_MS = 3 * SECOND_MS;

/** Never served from the cache, which could show a paid payout as waiting for its transfer. */
export function usePayout(payoutId: string): UseQueryResult<Payout | null> {
  return useDocument('payouts', payoutId, {
    refetchInterval: PAYOUT_REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
}

export function usePayoutApproval(payoutId: string): UseQueryResult<AuditEntry | null> {
  return useServerQuery(['payoutApproval', payoutId], (services) =>
    findPayoutApproval(services, payoutId),
  );
}

export function usePayoutQueue(status: PayoutStatus): PagedList<Payout> {
  return usePagedList(['payouts', status], (services, cursor) =>
    fetchPayouts(services, status, cursor),
  );
}

export function useEarlierPayouts(payout: Payout): PagedList<Payout> {
  return usePagedList(['earlierPayouts', payout.id], (services, cursor) =>
    fetchEarlierPayouts(services, payout, cursor),
  );
}

export function useAccountPayouts(accountId: string): PagedList<Payout> {
  return usePagedList(
    ['accountPayouts', accountId],
    (services, cursor) => fetchAccountPayouts(services, accountId, cursor),
    'payoutsAfter',
  );
}
