import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { spacing } from '../../../styles/tokens';
import type { SingleChoiceProps } from '../singleChoice';

interface ChipGroupProps<Value> extends SingleChoiceProps<Value> {
  /** Keeps the chips in one row that scrolls into the screen's gutters. They wrap by default. */
  isScrollable?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, isScrollable ? styles.scrollingRow : styles.wrappingRow]}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.xs },
  wrappingRow: { flexWrap: 'wrap' },
  scrollingRow: { paddingHorizontal: spacing.md },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
});
