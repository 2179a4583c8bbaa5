import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, motionDurations, radii, spacing } from '../../../styles/tokens';

const THUMB_SIZE = 20;
const TRACK_PADDING = spacing.xxs;

/** Draws the state only: `SwitchRow` has the role and handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const thumbOffset = isOn ? THUMB_SIZE : 0;
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: motionDurations.fast }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 2 * (THUMB_SIZE + TRACK_PADDING),
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.accentPressed },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: colors.textPrimary },
});
