import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { playHaptic } from '../../../styles/haptics';
import {
  colors,
  iconSizes,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  spacing,
} from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';
import { FieldError } from '../field-layout/FieldError';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string | null;
}

export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onChange(!isChecked);
  }

  return (
    <View>
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={handlePress}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={[styles.box, Boolean(error) && styles.invalid, isChecked && styles.checked]}>
          {isChecked && <Check size={iconSizes.sm} strokeWidth={3} color={colors.textOnSolid} />}
        </View>
        <AppText color="secondary" style={styles.label}>
          {label}
        </AppText>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: iconSizes.lg,
    height: iconSizes.lg,
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.loss },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
});
