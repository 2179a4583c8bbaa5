import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles/tokens';
import type { LabeledValueProps } from '../labeled-value/LabeledValue';
import { LabeledValueCard } from '../labeled-value/LabeledValueCard';
import { StateHeading } from '../state-heading/StateHeading';

const STATUS_APPEARANCES = {
  success: { icon: Check, tone: 'profit' },
  pending: { icon: Hourglass, tone: 'accent' },
  failure: { icon: X, tone: 'loss' },
} as const;

interface ReceiptProps {
  status: keyof typeof STATUS_APPEARANCES;
  title: string;
  message?: string;
  rows?: readonly LabeledValueProps[];
  children?: ReactNode;
}

export function Receipt({
  status,
  title,
  message,
  rows = [],
  children,
}: ReceiptProps): ReactElement {
  return (
    <View style={styles.receipt}>
      <View aria-live="polite" style={styles.heading}>
        <StateHeading {...STATUS_APPEARANCES[status]} title={title} message={message} />
      </View>
      <LabeledValueCard rows={rows} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { gap: spacing.sm },
  heading: { paddingVertical: spacing.sm },
});
