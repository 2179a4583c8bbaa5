import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, motionDurations, radii } from '../../../styles/tokens';

const INFINITE_REPETITIONS = -1;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(0.5, { duration: motionDurations.pulse });
    opacity.set(withRepeat(fade, INFINITE_REPETITIONS, true));
  }, [opacity]);

  return <Animated.View style={[styles.block, { height, width }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.md, backgroundColor: colors.raised },
});
