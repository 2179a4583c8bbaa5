import type { GroupResult, ServerDay } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatDayProfit } from './calendarLayout';
import { formatServerDay } from '../../../formatting/dates';
import { formatSignedMoney } from '../../../formatting/money';
import { colors, CONTROL_HEIGHT, PRESSED_OPACITY, radii } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { getProfitColor } from '../../ui/money-text/MoneyText';
import { useTradeCountLabel } from '../useTradeCountLabel';

interface CalendarDayProps {
  day: ServerDay;
  /** Undefined for a day without a closed trade. */
  result: GroupResult | undefined;
  onPress: () => void;
}

function getProfitTint(profitCents: number): string {
  if (profitCents === 0) return colors.raised;
  return profitCents > 0 ? colors.profitTint : colors.lossTint;
}

export function CalendarDay({ day, result, onPress }: CalendarDayProps): ReactElement {
  const { t } = useTranslation('analysis');
  const getTradeCountLabel = useTradeCountLabel();
  const dayNumber = (
    <AppText variant="caption" color={result ? 'secondary' : 'muted'}>
      {formatServerDay(day, 'd')}
    </AppText>
  );
  if (result === undefined) {
    return (
      <View aria-hidden style={styles.cell}>
        {dayNumber}
      </View>
    );
  }

  const { netProfitCents, tradeCount } = result;
  const backgroundColor = getProfitTint(netProfitCents);
  return (
    <Pressable
      role="button"
      aria-label={t('calendar.day', {
        date: formatServerDay(day),
        amount: formatSignedMoney(netProfitCents),
        trades: getTradeCountLabel(tradeCount),
      })}
      onPress={onPress}
      style={({ pressed }) => [styles.cell, { backgroundColor }, pressed && styles.pressed]}
    >
      {dayNumber}
      <AppText
        variant="label"
        color={getProfitColor(netProfitCents)}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.amount}
      >
        {formatDayProfit(netProfitCents)}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 6,
    // A border separates the cells, because a gap would reduce their touch targets.
    borderWidth: 1,
    borderColor: colors.canvas,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  amount: { letterSpacing: -0.4 },
  pressed: { opacity: PRESSED_OPACITY },
});
