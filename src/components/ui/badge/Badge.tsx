import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { color, tint } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        <AppText variant="label" style={{ color }}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A row keeps the pill as wide as its label when the parent is a column.
  container: { flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
});
