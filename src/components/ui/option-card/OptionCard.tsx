import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { playHaptic } from '../../../styles/haptics';
import { colors, iconSizes, radii, spacing } from '../../../styles/tokens';
import type { TextVariant } from '../../../styles/typography';
import { AppText } from '../app-text/AppText';

interface OptionCardProps {
  title: string;
  description?: string;
  descriptionVariant?: TextVariant;
  icon?: LucideIcon;
  /** Shown before the selection mark, such as a price. */
  trailing?: ReactNode;
  /** Shown below the title row. */
  children?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  description,
  descriptionVariant = 'caption',
  icon: Icon,
  trailing,
  children,
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  const SelectionMark = isSelected ? CircleCheck : Circle;

  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.card,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <View style={styles.row}>
        {Icon && <Icon size={iconSizes.lg} color={isSelected ? colors.accent : colors.textMuted} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {description ? (
            <AppText variant={descriptionVariant} color="muted">
              {description}
            </AppText>
          ) : null}
        </View>
        {trailing}
        <SelectionMark
          size={iconSizes.md}
          color={isSelected ? colors.accent : colors.borderInput}
        />
      </View>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: radii.md,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.overlay },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
