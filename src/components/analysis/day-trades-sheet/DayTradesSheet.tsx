import type { PhaseRecord, ServerDay } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatServerDay } from '../../../formatting/dates';
import { spacing } from '../../../styles/tokens';
import { BottomSheet } from '../../ui/bottom-sheet/BottomSheet';
import { LabeledValueCard } from '../../ui/labeled-value/LabeledValueCard';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { ClosedTradeList } from '../closed-trade-list/ClosedTradeList';
import { useTradeCountLabel } from '../useTradeCountLabel';

interface DayTradesSheetProps {
  phaseRecord: PhaseRecord;
  day: ServerDay;
  isVisible: boolean;
  onClose: () => void;
}

export function DayTradesSheet({
  phaseRecord,
  day,
  ...sheetProps
}: DayTradesSheetProps): ReactElement {
  const getTradeCountLabel = useTradeCountLabel();
  const dayResult = phaseRecord.performance.byDay[day];
  const totalRow = dayResult && {
    label: getTradeCountLabel(dayResult.tradeCount),
    value: <MoneyText cents={dayResult.netProfitCents} isSigned />,
  };

  return (
    <BottomSheet
      {...sheetProps}
      title={formatServerDay(day, 'EEEE d MMM yyyy')}
      isScrollable={false}
    >
      <View style={styles.list}>
        <ClosedTradeList
          phaseRecord={phaseRecord}
          closeDay={day}
          sortDirection="asc"
          header={<LabeledValueCard rows={totalRow ? [totalRow] : []} />}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The list has its own padding, which replaces the sheet's.
  list: { flex: 1, marginHorizontal: -spacing.md, marginBottom: -spacing.md },
});
