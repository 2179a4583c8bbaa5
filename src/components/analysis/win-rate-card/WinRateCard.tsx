import type { TradeStatistics } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WinRateRing } from './WinRateRing';
import { formatCount, formatLots, formatProfitFactor } from '../../../formatting/numbers';
import { spacing } from '../../../styles/tokens';
import { Card } from '../../ui/card/Card';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';
import { MoneyText } from '../../ui/money-text/MoneyText';

export function WinRateCard({ statistics }: { statistics: TradeStatistics }): ReactElement {
  const { t } = useTranslation('analysis', { keyPrefix: 'statistics' });
  return (
    <Card style={styles.card}>
      <WinRateRing winRatePct={statistics.winRatePct} />
      <View style={styles.totals}>
        <LabeledValue label={t('tradeCount')} value={formatCount(statistics.closedTradeCount)} />
        <LabeledValue label={t('totalLots')} value={formatLots(statistics.totalLots)} />
        <LabeledValue
          label={t('profitFactor')}
          value={formatProfitFactor(statistics.profitFactor)}
        />
        <LabeledValue
          label={t('netProfit')}
          value={<MoneyText cents={statistics.netProfitCents} isSigned />}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Totals that are too wide for the row move below the ring.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  totals: { flexGrow: 1, maxWidth: '100%', gap: spacing.xs },
});
