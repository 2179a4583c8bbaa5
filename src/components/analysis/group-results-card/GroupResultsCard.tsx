import { calculateWinRatePct, type GroupResult } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatSignedMoney } from '../../../formatting/money';
import { formatPercentage } from '../../../formatting/numbers';
import { spacing } from '../../../styles/tokens';
import { Card } from '../../ui/card/Card';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { ProgressBar } from '../../ui/progress-bar/ProgressBar';
import { useTradeCountLabel } from '../useTradeCountLabel';

interface GroupResultsCardProps {
  title: string;
  /** Each `key` is shown as the group's name. */
  results: GroupResult[];
}

/** Lists the groups from the most to the least profitable. Bars are relative to the largest amount. */
export function GroupResultsCard({ title, results }: GroupResultsCardProps): ReactElement {
  const { t } = useTranslation('analysis');
  const getTradeCountLabel = useTradeCountLabel();
  const sortedResults = [...results].sort(
    (left, right) => right.netProfitCents - left.netProfitCents,
  );
  const largestCents = Math.max(1, ...results.map((result) => Math.abs(result.netProfitCents)));

  return (
    <Card title={title} style={styles.card}>
      {sortedResults.map(({ key, tradeCount, winCount, netProfitCents }) => (
        <View key={key} style={styles.group}>
          <LabeledValue
            label={key}
            value={<MoneyText cents={netProfitCents} isSigned />}
            description={t('groups.description', {
              trades: getTradeCountLabel(tradeCount),
              winRate: formatPercentage(calculateWinRatePct(winCount, tradeCount)),
            })}
          />
          <ProgressBar
            fraction={Math.abs(netProfitCents) / largestCents}
            tone={netProfitCents < 0 ? 'loss' : 'profit'}
            label={key}
            valueText={formatSignedMoney(netProfitCents)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  group: { gap: 6 },
});
