import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { colors, iconSizes, spacing } from '../../../styles/tokens';
import type { TextVariant } from '../../../styles/typography';
import { AppText } from '../app-text/AppText';

export interface SettingsRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  description?: string;
  descriptionVariant?: TextVariant;
  icon?: LucideIcon;
  /** The setting's current value. */
  value?: string;
  /** Replaces the chevron. */
  control?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function SettingsRow({
  title,
  description,
  descriptionVariant = 'caption',
  icon: Icon,
  value,
  control,
  onPress,
  isDestructive = false,
  role = 'button',
  'aria-checked': isChecked,
}: SettingsRowProps): ReactElement {
  const content = (
    <>
      {Icon && <Icon size={iconSizes.md} color={isDestructive ? colors.loss : colors.textMuted} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isDestructive ? 'loss' : 'primary'}>
          {title}
        </AppText>
        {description ? (
          <AppText variant={descriptionVariant} color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText color="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {control ?? (onPress && <ChevronRight size={iconSizes.md} color={colors.textMuted} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.raised },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
