import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { playHaptic } from '../../../styles/haptics';
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';
import type { SingleChoiceProps } from '../singleChoice';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  function handleSelect(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => handleSelect(option.value)}
            style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  touchTarget: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xxs },
  pressed: { opacity: PRESSED_OPACITY },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  selected: { backgroundColor: colors.overlay },
});
