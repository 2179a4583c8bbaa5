import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';

const MARKERS = {
  completed: { Icon: CircleCheck, color: colors.profit },
  current: { Icon: CircleDot, color: colors.accent },
  upcoming: { Icon: Circle, color: colors.borderInput },
  rejected: { Icon: CircleX, color: colors.loss },
};

export interface TimelineStepProps {
  state: keyof typeof MARKERS;
  title: string;
  description: string;
  isLast?: boolean;
}

export function TimelineStep({
  state,
  title,
  description,
  isLast,
}: TimelineStepProps): ReactElement {
  const { Icon, color } = MARKERS[state];
  return (
    <View accessible style={styles.step}>
      <View style={styles.marker}>
        <Icon size={iconSizes.md} color={color} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <AppText variant="bodyStrong" color={state === 'upcoming' ? 'muted' : 'primary'}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.sm },
  marker: { alignItems: 'center' },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xxs,
    backgroundColor: colors.borderStrong,
  },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
});
