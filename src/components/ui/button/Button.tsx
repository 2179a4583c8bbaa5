import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  colors,
  CONTROL_HEIGHT,
  iconSizes,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';

const PALETTES = {
  primary: { content: colors.textOnSolid, fill: colors.accent, pressedFill: colors.accentPressed },
  secondary: { content: colors.accent, fill: colors.accentTint, pressedFill: colors.borderStrong },
  destructive: { content: colors.loss, fill: colors.lossTint, pressedFill: colors.overlay },
  text: { content: colors.accent, fill: 'transparent', pressedFill: colors.accentTint },
};

const DISABLED_PALETTE = {
  content: colors.textMuted,
  fill: colors.raised,
  pressedFill: colors.raised,
};

/** A button that another component lays out. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and appears below it. */
  disabledReason?: string | null;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof PALETTES;
  /** Smaller text and padding, for buttons that share a row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  isCompact = variant === 'text',
  style,
}: ButtonProps): ReactElement {
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const palette = isUnavailable ? DISABLED_PALETTE : PALETTES[variant];

  return (
    <View style={[styles.container, style]}>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isLoading}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isUnavailable || isLoading}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.button,
          isCompact && styles.compact,
          { backgroundColor: pressed ? palette.pressedFill : palette.fill },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={palette.content} />}
        {Icon && !isLoading && (
          <Icon size={isCompact ? iconSizes.sm : iconSizes.md} color={palette.content} />
        )}
        <AppText
          variant={isCompact ? 'bodyStrong' : 'subheading'}
          align="center"
          style={[styles.label, { color: palette.content }]}
        >
          {label}
        </AppText>
      </Pressable>
      {disabledReason ? (
        <AppText variant="caption" color="muted" align="center">
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  compact: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
