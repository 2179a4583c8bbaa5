import { getDefaultHeaderHeight } from '@react-navigation/elements';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '../../../stores/toastStore';
import { playHaptic } from '../../../styles/haptics';
import { colors, PRESSED_OPACITY, radii, spacing } from '../../../styles/tokens';
import { Notice } from '../notice/Notice';

const TOAST_DURATION_MS = 5000;
const HAPTICS_BY_TONE = {
  info: 'selection',
  profit: 'success',
  warning: 'error',
  loss: 'error',
} as const;

export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const headerHeight = getDefaultHeaderHeight(useSafeAreaFrame(), false, insets.top);
  const toast = useToastStore((state) => state.toast);
  const tone = toast?.tone ?? 'profit';

  useEffect(() => {
    if (!toast) return undefined;
    playHaptic(HAPTICS_BY_TONE[tone]);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, tone]);

  function handlePress(): void {
    dismissToast();
    toast?.onPress?.();
  }

  if (!toast) return null;
  // A toast leaves the back button usable. A push, which has an action, covers the header like a
  // system notification, because below the header a loss warning would hide Home's equity.
  const topOffset = toast.onPress ? insets.top : headerHeight;
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.container, { top: topOffset + spacing.xs }]}
    >
      <Pressable
        role="button"
        onPress={handlePress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Notice tone={tone} title={toast.title} message={toast.message} />
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    backgroundColor: colors.canvas,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
