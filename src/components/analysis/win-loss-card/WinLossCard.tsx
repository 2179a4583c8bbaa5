import type { TradeStatistics } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCount, MISSING_VALUE } from '../../../formatting/numbers';
import { spacing } from '../../../styles/tokens';
import { Card } from '../../ui/card/Card';
import { FigureCell } from '../../ui/figure-cell/FigureCell';
import { FigureRow } from '../../ui/figure-cell/FigureRow';
import { MoneyText } from '../../ui/money-text/MoneyText';

function renderProfit(cents: number | null): ReactElement | string {
  return cents === null ? MISSING_VALUE : <MoneyText cents={cents} isSigned />;
}

export function WinLossCard({ statistics }: { statistics: TradeStatistics }): ReactElement {
  const { t } = useTranslation('analysis', { keyPrefix: 'statistics' });
  return (
    <Card>
      <FigureRow>
        <View style={styles.column}>
          <FigureCell label={t('winCount')} value={formatCount(statistics.winCount)} />
          <FigureCell label={t('averageWin')} value={renderProfit(statistics.averageWinCents)} />
          <FigureCell label={t('bestTrade')} value={renderProfit(statistics.bestTradeCents)} />
          <FigureCell label={t('longestWinStreak')} value={statistics.longestWinStreak} />
        </View>
        <View style={styles.column}>
          <FigureCell label={t('lossCount')} value={formatCount(statistics.lossCount)} />
          <FigureCell label={t('averageLoss')} value={renderProfit(statistics.averageLossCents)} />
          <FigureCell label={t('worstTrade')} value={renderProfit(statistics.worstTradeCents)} />
          <FigureCell label={t('longestLossStreak')} value={statistics.longestLossStreak} />
        </View>
      </FigureRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
