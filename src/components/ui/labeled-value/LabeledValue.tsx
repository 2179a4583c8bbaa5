import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ValueContent, type ValueContentProps } from './ValueContent';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';

export interface LabeledValueProps extends ValueContentProps {
  label: string;
  description?: string;
}

/** A value that does not fit beside its label moves below it, so an amount is never truncated. */
export function LabeledValue({
  label,
  description,
  ...valueProps
}: LabeledValueProps): ReactElement {
  return (
    <View>
      <View style={styles.row}>
        <AppText color="secondary" style={styles.cell}>
          {label}
        </AppText>
        <View style={styles.cell}>
          <ValueContent {...valueProps} />
        </View>
      </View>
      {description ? (
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  cell: { maxWidth: '100%' },
});
