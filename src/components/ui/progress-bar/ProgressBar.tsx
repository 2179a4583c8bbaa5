import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { colors, motionDurations, tones, type Tone } from '../../../styles/tokens';

const BAR_HEIGHT = 8;
const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface ProgressBarProps {
  /** Clamped to the range from 0 to 1. */
  fraction: number;
  tone?: Tone;
  /** `label` and `valueText` are for screen readers. */
  label: string;
  valueText?: string;
}

export function ProgressBar({
  fraction,
  tone = 'accent',
  label,
  valueText,
}: ProgressBarProps): ReactElement {
  const clampedFraction = Math.min(1, Math.max(0, fraction));
  const [trackWidth, setTrackWidth] = useState(0);
  const fillWidth = useSharedValue(0);
  const fillProps = useAnimatedProps(() => ({ width: fillWidth.get() }));

  useEffect(() => {
    // A fill narrower than BAR_HEIGHT would lose its round ends.
    const width = clampedFraction > 0 ? Math.max(BAR_HEIGHT, clampedFraction * trackWidth) : 0;
    fillWidth.set(withTiming(width, { duration: motionDurations.slow }));
  }, [clampedFraction, fillWidth, trackWidth]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedFraction * 100)}
      aria-valuetext={valueText}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.overlay} />
        <AnimatedRect
          animatedProps={fillProps}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={tones[tone].color}
        />
      </Svg>
    </View>
  );
}
