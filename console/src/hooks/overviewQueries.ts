import { SECOND_MS, type OutboxEntry, type SyncError } from '@phasecrest/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { usePagedList, type PagedList } from './usePagedList';
import { useServerQuery } from './useServerQuery';
import { fetchShardHealth, fetchSyncErrors, type ShardHealth } from '../services/feedHealth';
import {
  countAccountsByStatus,
  fetchFailedCommands,
  fetchMonthTotals,
  fetchQueueTotals,
  type AccountStatusCount,
  type MonthTotals,
  type QueueTotals,
} from '../services/overview';

const SHARD_REFETCH_INTERVAL_MS = 10 * SECOND_MS;

export function useQueueTotals(): UseQueryResult<QueueTotals> {
  return useServerQuery(['queueTotals'], fetchQueueTotals);
}

export function useMonthTotals(): UseQueryResult<MonthTotals> {
  return useServerQuery(['monthTotals'], fetchMonthTotals);
}

export function useAccountStatusCounts(): UseQueryResult<AccountStatusCount[]> {
  return useServerQuery(['accountStatusCounts'], countAccountsByStatus);
}

export function useShardHealth(): UseQueryResult<ShardHealth[]> {
  return useServerQuery(['shardHealth'], fetchShardHealth, {
    refetchInterval: SHARD_REFETCH_INTERVAL_MS,
  });
}

export function useSyncErrors(): PagedList<SyncError> {
  return usePagedList(['syncErrors'], fetchSyncErrors, 'errorsAfter');
}

export function useFailedCommands(): PagedList<OutboxEntry> {
  return usePagedList(['failedCommands'], fetchFailedCommands, 'commandsAfter');
}
