import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, iconSizes, MIN_TOUCH_SIZE, radii, spacing } from '../../../styles/tokens';
import { textColors, type TextColor } from '../../../styles/typography';
import { AppText } from '../app-text/AppText';

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: LucideIcon;
  /** For screen readers. Include `badgeCount` in it. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  color?: TextColor;
  size?: keyof typeof iconSizes;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  badgeCount = 0,
  color = 'primary',
  size = 'lg',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon size={iconSizes[size]} color={isDisabled ? colors.borderInput : textColors[color]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="label" color="onSolid" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.overlay },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    alignItems: 'center',
    minWidth: spacing.md,
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
