import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { ProgressBar } from '../../ui/progress-bar/ProgressBar';

interface ObjectiveBarProps {
  label: string;
  valueText: string;
  fraction: number;
  tone: Tone;
  caption?: string;
}

export function ObjectiveBar({
  label,
  valueText,
  fraction,
  tone,
  caption,
}: ObjectiveBarProps): ReactElement {
  const valueColor = tone === 'warning' || tone === 'loss' ? tone : 'muted';
  return (
    <View style={styles.objective}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color={valueColor}>
          {valueText}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} tone={tone} label={label} valueText={valueText} />
      {caption ? (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  objective: { gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
