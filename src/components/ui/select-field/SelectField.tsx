import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, iconSizes } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';
import { FieldLayout, type FieldDescription } from '../field-layout/FieldLayout';
import { fieldStyles } from '../field-layout/fieldStyles';

interface SelectFieldProps extends FieldDescription {
  value?: string | null;
  placeholder?: string;
  leading?: ReactNode;
  /** Opens the picker. */
  onPress: () => void;
}

export function SelectField({
  label,
  error,
  hint,
  value,
  placeholder,
  leading,
  onPress,
}: SelectFieldProps): ReactElement {
  return (
    <FieldLayout label={label} error={error} hint={hint}>
      <Pressable
        role="button"
        aria-label={value ? `${label}, ${value}` : label}
        onPress={() => onPress()}
        style={({ pressed }) => [
          fieldStyles.box,
          Boolean(error) && fieldStyles.invalid,
          pressed && fieldStyles.focused,
        ]}
      >
        {leading}
        <AppText
          color={value ? 'primary' : 'muted'}
          numberOfLines={1}
          style={[fieldStyles.value, styles.value]}
        >
          {value || placeholder}
        </AppText>
        <ChevronDown size={iconSizes.md} color={colors.textMuted} />
      </Pressable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
