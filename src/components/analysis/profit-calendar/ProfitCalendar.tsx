import { getServerMonth, sumCents, type GroupResult, type ServerDay } from '@phasecrest/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CalendarDay } from './CalendarDay';
import { getCalendarWeeks } from './calendarLayout';
import { formatServerDay } from '../../../formatting/dates';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { IconButton } from '../../ui/icon-button/IconButton';
import { MoneyText } from '../../ui/money-text/MoneyText';

/** In a narrower window, seven days of 44 points do not fit between the screen's gutters. */
const MIN_INSET_WINDOW_WIDTH = 358;

interface ProfitCalendarProps {
  dayResults: GroupResult<ServerDay>[];
  onSelectDay: (day: ServerDay) => void;
}

/** Steps through the months that have a closed trade, starting at the latest. */
export function ProfitCalendar({
  dayResults,
  onSelectDay,
}: ProfitCalendarProps): ReactElement | null {
  const { t } = useTranslation('analysis', { keyPrefix: 'calendar' });
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  const months = [...new Set(dayResults.map(({ key }) => getServerMonth(key)))].sort();
  const month = selectedMonth ?? months.at(-1);
  if (month === undefined) return null;

  const previousMonth = months[months.indexOf(month) - 1];
  const nextMonth = months[months.indexOf(month) + 1];
  const monthResults = dayResults.filter(({ key }) => getServerMonth(key) === month);
  const weeks = getCalendarWeeks(month);

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidthCard]}>
      <View style={styles.header}>
        <View accessible style={styles.column}>
          <AppText variant="bodyStrong" role="heading">
            {formatServerDay(month, 'MMMM yyyy')}
          </AppText>
          <MoneyText
            cents={sumCents(monthResults.map((result) => result.netProfitCents))}
            isSigned
          />
        </View>
        <IconButton
          icon={ChevronLeft}
          size="md"
          label={t('previousMonth')}
          isDisabled={previousMonth === undefined}
          onPress={() => setSelectedMonth(previousMonth)}
        />
        <IconButton
          icon={ChevronRight}
          size="md"
          label={t('nextMonth')}
          isDisabled={nextMonth === undefined}
          onPress={() => setSelectedMonth(nextMonth)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(({ day }) => (
          <AppText
            key={day}
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.column}
          >
            {formatServerDay(day, 'EEE')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map(({ day, isInMonth }) => (
            <View key={day} style={styles.column}>
              {isInMonth && (
                <CalendarDay
                  day={day}
                  result={monthResults.find(({ key }) => key === day)}
                  onPress={() => onSelectDay(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The reduced padding leaves the seven columns as wide as possible.
  card: { gap: 0, padding: spacing.xs },
  fullWidthCard: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: 6,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
