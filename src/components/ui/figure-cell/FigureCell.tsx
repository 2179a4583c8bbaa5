import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text/AppText';
import { ValueContent, type ValueContentProps } from '../labeled-value/ValueContent';

interface FigureCellProps extends ValueContentProps {
  label: string;
}

export function FigureCell({ label, ...valueProps }: FigureCellProps): ReactElement {
  return (
    <View accessible style={styles.cell}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <ValueContent {...valueProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 2 },
});
