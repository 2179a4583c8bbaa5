import { SECOND_MS, type AuditEntry, type Payout, type PayoutStatus } from '@phasecrest/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDocument, useReferencedDocument } from './useDocument';
import { usePagedList, type PagedList } from './usePagedList';
import { useServices } from './useServices';
import {
  fetchAccountPayouts,
  fetchEarlierPayouts,
  fetchPayouts,
  subscribeToPayoutChanges,
} from '../services/payouts';

/** A listener reports no lost connection, but a refetch fails on one. */
const PAYOUT_REFETCH_INTERVAL_MS = 3 * SECOND_MS;

interface PayoutAssignment {
  /** The audit entry that names the transfer's assignee. Null unless the payout is approved. */
  entryQuery: UseQueryResult<AuditEntry | null>;
  /** False until the entry has loaded. */
  isAssignee: boolean;
}

/**
 * Refetches on each change, so that a colleague's takeover or decision shows at once.
 * Never served from the cache, which could show a paid payout as waiting for its transfer.
 */
export function usePayout(payoutId: string): UseQueryResult<Payout | null> {
  const services = useServices();
  const payoutQuery = useDocument('payouts', payoutId, {
    refetchInterval: PAYOUT_REFETCH_INTERVAL_MS,
    gcTime: 0,
  });
  const { refetch } = payoutQuery;
  useEffect(
    () => subscribeToPayoutChanges(services, payoutId, () => void refetch()),
    [services, payoutId, refetch],
  );
  return payoutQuery;
}

export function usePayoutAssignment({ status, assignmentEntryId }: Payout): PayoutAssignment {
  const { currentUser } = useServices().auth;
  const entryQuery = useReferencedDocument(
    'auditLog',
    status === 'approved' ? assignmentEntryId : null,
  );
  return {
    entryQuery,
    isAssignee: currentUser !== null && entryQuery.data?.operatorId === currentUser.uid,
  };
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
