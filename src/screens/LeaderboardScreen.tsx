import type { LeaderboardFilter } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { PagedResourceList } from '../components/connection/paged-resource-list/PagedResourceList';
import { EmptyRanking } from '../components/leaderboard/empty-ranking/EmptyRanking';
import { OwnRank } from '../components/leaderboard/own-rank/OwnRank';
import { RankingFilters } from '../components/leaderboard/ranking-filters/RankingFilters';
import { RankingHeading } from '../components/leaderboard/ranking-heading/RankingHeading';
import { RankingRow } from '../components/leaderboard/ranking-row/RankingRow';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { useLeaderboardEntries } from '../hooks/leaderboard/useLeaderboardEntries';
import { useProfile } from '../hooks/useProfile';

const EMPTY_FILTER: LeaderboardFilter = { type: null, sizeCents: null };

export function LeaderboardScreen(): ReactElement {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const entries = useLeaderboardEntries(filter);
  const summary = entries.firstPage?.summary;
  const isFiltered = filter.type !== null || filter.sizeCents !== null;
  // A ranking that was cached before an opt-out still holds the user's rows.
  const isUserHidden = useProfile().data?.showOnLeaderboard === false;

  return (
    <ScreenContainer
      isScrollable={false}
      banner={<ConnectionBanner updatedAt={summary?.calculatedAt} />}
      footer={<OwnRank ownRow={summary?.ownRow} isFiltered={isFiltered} />}
    >
      <PagedResourceList
        resource={entries}
        separator="divider"
        getItemKey={({ id }) => id}
        renderItem={(row) => (row.isOwn && isUserHidden ? null : <RankingRow row={row} />)}
        header={
          <>
            <RankingFilters filter={filter} sizesCents={summary?.sizesCents} onChange={setFilter} />
            {summary && <RankingHeading summary={summary} />}
          </>
        }
        emptyState={
          <EmptyRanking isFiltered={isFiltered} onClearFilters={() => setFilter(EMPTY_FILTER)} />
        }
      />
    </ScreenContainer>
  );
}
