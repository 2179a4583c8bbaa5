import { calculateNetProfit, type ClosedTrade } from '@phasecrest/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { ClosedTradeDetails } from './ClosedTradeDetails';
import { formatShortDateTime } from '../../../formatting/dates';
import { formatLots } from '../../../formatting/numbers';
import { colors, iconSizes, PRESSED_OPACITY, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { MoneyText } from '../../ui/money-text/MoneyText';

interface ClosedTradeRowProps {
  trade: ClosedTrade;
  isExpanded: boolean;
  onPress: () => void;
}

export function ClosedTradeRow({ trade, isExpanded, onPress }: ClosedTradeRowProps): ReactElement {
  const { t } = useTranslation(['analysis', 'account']);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View style={isExpanded && styles.expanded}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onPress}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.description}>
          <AppText variant="bodyStrong">{trade.symbol}</AppText>
          <AppText variant="caption" color="muted">
            {t('trade.summary', {
              side: t(`account:trade.side.${trade.side}`),
              lots: formatLots(trade.lots),
              time: formatShortDateTime(trade.closeTime),
            })}
          </AppText>
        </View>
        <MoneyText cents={calculateNetProfit(trade)} isSigned />
        <Chevron size={iconSizes.sm} color={colors.textMuted} />
      </Pressable>
      {isExpanded && <ClosedTradeDetails trade={trade} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
  expanded: { paddingBottom: spacing.sm },
  description: { flex: 1 },
});
