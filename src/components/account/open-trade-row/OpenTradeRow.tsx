import { calculateFloatingProfit, type OpenTrade } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatLots, formatQuote } from '../../../formatting/numbers';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { MoneyText } from '../../ui/money-text/MoneyText';

export function OpenTradeRow({ trade }: { trade: OpenTrade }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <View accessible style={styles.row}>
      <View style={styles.description}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {trade.symbol}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('trade.summary', {
            side: t(`trade.side.${trade.side}`),
            lots: formatLots(trade.lots),
            price: formatQuote(trade.openPrice),
          })}
        </AppText>
      </View>
      <MoneyText cents={calculateFloatingProfit(trade)} isSigned />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
});
