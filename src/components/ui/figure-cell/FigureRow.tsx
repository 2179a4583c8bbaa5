import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';

/** The share of the row that the columns' minimum widths add up to; the gaps take the rest. */
const COLUMNS_WIDTH_PERCENT = 84;

/** Lays out figure cells in equal columns. A cell that does not fit wraps instead of truncating. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  const minWidth = `${COLUMNS_WIDTH_PERCENT / Children.toArray(children).length}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (cell) => cell && <View style={[styles.column, { minWidth }]}>{cell}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.sm },
  column: { flexGrow: 1, maxWidth: '100%' },
});
