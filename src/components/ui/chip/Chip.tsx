import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { playHaptic } from '../../../styles/haptics';
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';

interface ChipProps {
  label: string;
  /** Omit it for a chip that performs an action, such as Max. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const isAction = isSelected === undefined;

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={isAction ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={handlePress}
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
    >
      <View style={[styles.pill, isAction && styles.action, isSelected && styles.selected]}>
        <AppText variant="label" color={isAction || isSelected ? 'accent' : 'secondary'}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  pill: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  action: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
