import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';

interface CardProps {
  children?: ReactNode;
  title?: string;
  /** Shown opposite `title`. */
  accessory?: ReactNode;
  /** Colours the border. */
  tone?: Tone;
  onPress?: () => void;
  /** What a press does, for screen readers, which read the content as the label. */
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  title,
  accessory,
  tone,
  onPress,
  accessibilityHint,
  style,
}: CardProps): ReactElement {
  const cardStyle = [styles.card, tone && { borderColor: tones[tone].color }, style];
  const content = (
    <>
      {title ? (
        <View style={styles.header}>
          <AppText variant="bodyStrong" role="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      ) : null}
      {children}
    </>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    >
      {content}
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
    backgroundColor: colors.canvas,
  },
  pressed: { backgroundColor: colors.raised },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
