import type { LeaderboardRow } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JoinPrompt } from './JoinPrompt';
import { useProfile } from '../../../hooks/useProfile';
import { AppText } from '../../ui/app-text/AppText';
import { RankingRow } from '../ranking-row/RankingRow';

interface OwnRankProps {
  /** Null if the user is unranked, and undefined until the ranking has loaded. */
  ownRow: LeaderboardRow | null | undefined;
  isFiltered: boolean;
}

/** Shows the user's best row, or what it takes to get one. */
export function OwnRank({ ownRow, isFiltered }: OwnRankProps): ReactElement | null {
  const { t } = useTranslation('leaderboard', { keyPrefix: 'unranked' });
  const profile = useProfile().data;
  if (profile === undefined) return null;

  return (
    <>
      {profile.showOnLeaderboard && ownRow && <RankingRow row={ownRow} isPinned />}
      {profile.showOnLeaderboard && ownRow === null && (
        <AppText variant="caption" color="muted" align="center">
          {t(isFiltered ? 'filtered' : 'all')}
        </AppText>
      )}
      <JoinPrompt profile={profile} />
    </>
  );
}
