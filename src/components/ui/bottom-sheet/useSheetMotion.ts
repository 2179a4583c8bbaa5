import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motionDurations } from '../../../styles/tokens';

const DISMISS_DISTANCE = 96;
/** Points per second. */
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: motionDurations.normal, easing: Easing.out(Easing.cubic) };

interface SheetMotionOptions {
  isVisible: boolean;
  isDismissible: boolean;
  onClose: () => void;
}

interface SheetMotion {
  translateY: SharedValue<number>;
  dragGesture: PanGesture;
}

export function useSheetMotion({
  isVisible,
  isDismissible,
  onClose,
}: SheetMotionOptions): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const translateY = useSharedValue(windowHeight);

  useEffect(() => {
    translateY.set(withTiming(isVisible ? 0 : windowHeight, SLIDE_TIMING));
  }, [isVisible, translateY, windowHeight]);

  const dragGesture = Gesture.Pan()
    .enabled(isDismissible)
    .activeOffsetY(8)
    .onUpdate((event) => {
      translateY.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
        // The sheet returns if `onClose` keeps it open. Closing replaces this animation.
        translateY.set(withDelay(motionDurations.normal, withTiming(0, SLIDE_TIMING)));
      } else {
        translateY.set(withTiming(0, SLIDE_TIMING));
      }
    });

  return { translateY, dragGesture };
}
