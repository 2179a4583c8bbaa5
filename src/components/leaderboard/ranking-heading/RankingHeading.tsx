import type { LeaderboardSummary } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatServerDay, formatShortDateTime } from '../../../formatting/dates';
import { formatCount } from '../../../formatting/numbers';
import { AppText } from '../../ui/app-text/AppText';

export function RankingHeading({ summary }: { summary: LeaderboardSummary }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const { period, calculatedAt, entryCount } = summary;
  return (
    <View>
      <View style={styles.row}>
        <AppText variant="subheading" role="heading">
          {formatServerDay(period, 'MMMM yyyy')}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('updatedAt', { time: formatShortDateTime(calculatedAt) })}
        </AppText>
      </View>
      {entryCount > 0 && (
        <AppText variant="caption" color="muted">
          {t('summary', { count: entryCount, formattedCount: formatCount(entryCount) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
