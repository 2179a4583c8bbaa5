import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from './FieldError';
import { spacing } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';

export interface FieldDescription {
  label: string;
  /** Replaces `hint` while it is set. */
  error?: string | null;
  hint?: string | null;
}

interface FieldLayoutProps extends FieldDescription {
  children: ReactNode;
  counter?: ReactNode;
}

export function FieldLayout({
  label,
  error,
  hint,
  counter,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {counter}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
