import type { OpenTrade } from '@phasecrest/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../formatting/numbers';
import { spacing } from '../../../styles/tokens';
import { OpenTradeRow } from '../../account/open-trade-row/OpenTradeRow';
import { AppText } from '../../ui/app-text/AppText';
import { Badge } from '../../ui/badge/Badge';
import { BottomSheet } from '../../ui/bottom-sheet/BottomSheet';
import { Button } from '../../ui/button/Button';
import { Card } from '../../ui/card/Card';

const MAX_INLINE_TRADE_COUNT = 5;

export function OpenTradesCard({ trades }: { trades: OpenTrade[] }): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'openTrades' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const newestTrades = [...trades].sort((left, right) => right.openTime - left.openTime);
  const total = formatCount(trades.length);
  const emptyText = <AppText color="muted">{t('empty')}</AppText>;

  return (
    <Card title={t('title')} accessory={trades.length > 0 && <Badge label={total} />}>
      {trades.length === 0 && emptyText}
      {newestTrades.slice(0, MAX_INLINE_TRADE_COUNT).map((trade) => (
        <OpenTradeRow key={trade.ticket} trade={trade} />
      ))}
      {trades.length > MAX_INLINE_TRADE_COUNT && (
        <Button
          variant="text"
          label={t('showAll', { total })}
          style={styles.showAllButton}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        isScrollable={false}
        title={t('title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <FlashList
          data={newestTrades}
          keyExtractor={(trade) => trade.ticket}
          ListEmptyComponent={emptyText}
          renderItem={({ item }) => (
            <View style={styles.sheetRow}>
              <OpenTradeRow trade={item} />
            </View>
          )}
        />
      </BottomSheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  showAllButton: { marginVertical: -spacing.xs },
  sheetRow: { paddingVertical: spacing.xs },
});
