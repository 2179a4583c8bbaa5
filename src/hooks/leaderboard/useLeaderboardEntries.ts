import type { LeaderboardFilter, LeaderboardPage } from '@phasecrest/domain';
import { useEffect } from 'react';

import { callFunction } from '../../services/firebase/callFunction';
import { useIsOnline } from '../useIsOnline';
import { usePagedQuery, type PagedResource } from '../usePagedQuery';
import { useServices } from '../useServices';

export const LEADERBOARD_QUERY_NAME = 'leaderboard';

/** Returns the loaded rows. If the ranking changes between two pages, it reloads all of them. */
export function useLeaderboardEntries(filter: LeaderboardFilter): PagedResource<LeaderboardPage> {
  const services = useServices();
  const isOnline = useIsOnline();
  const entries = usePagedQuery<LeaderboardPage>({
    key: [LEADERBOARD_QUERY_NAME, filter],
    fetchPage: (cursor) => callFunction(services, 'getLeaderboard', { ...filter, cursor }),
  });

  const hasRankingChanged = entries.refreshError?.code === 'ranking_changed';
  const reloadPages = entries.retry;
  useEffect(() => {
    if (hasRankingChanged && isOnline) reloadPages();
  }, [hasRankingChanged, isOnline, reloadPages]);

  return hasRankingChanged ? { ...entries, refreshError: null, isLoadingMore: true } : entries;
}
