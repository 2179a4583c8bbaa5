import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../formatting/numbers';
import { colors, fontFamilies, radii, spacing, tones, type Tone } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';

/** One segment per trade. A higher count fills the whole bar. */
const SEGMENT_COUNT = 20;

interface TradeCountProps {
  label: string;
  tradeCount: number;
  description: string;
  tone: Tone;
}

export function TradeCount({
  label,
  tradeCount,
  description,
  tone,
}: TradeCountProps): ReactElement {
  const countText = formatCount(tradeCount);
  const { color } = tones[tone];
  const filledStyle = { backgroundColor: color };
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${countText}. ${description}`}
      style={styles.container}
    >
      <View style={styles.heading}>
        <AppText color="secondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="title" style={[styles.count, { color }]}>
          {countText}
        </AppText>
      </View>
      <View style={styles.bar}>
        {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
          <View key={index} style={[styles.segment, index < tradeCount && filledStyle]} />
        ))}
      </View>
      <AppText variant="caption" color="muted">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xxs },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
  count: { fontFamily: fontFamilies.monoBold },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.xs, backgroundColor: colors.overlay },
});
