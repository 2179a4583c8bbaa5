import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, radii, spacing, tones, type StatusTone } from '../../../styles/tokens';
import { AppText } from '../app-text/AppText';
import { Button, type ButtonAction } from '../button/Button';
import { STATUS_ICONS } from '../statusIcons';

interface NoticeProps {
  tone?: StatusTone;
  title?: string;
  message?: string;
  /** Replaces the tone's icon. */
  icon?: LucideIcon;
  action?: ButtonAction;
  /** Shown below the text, at the notice's full width. */
  children?: ReactNode;
}

export function Notice({
  tone = 'info',
  title,
  message,
  icon: Icon = STATUS_ICONS[tone],
  action,
  children,
}: NoticeProps): ReactElement {
  const { color, tint } = tones[tone];
  const isUrgent = tone === 'warning' || tone === 'loss';
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <View accessible role={isUrgent ? 'alert' : 'status'} aria-live="polite" style={styles.row}>
        <Icon size={iconSizes.md} color={color} />
        <View style={styles.text}>
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          {message ? <AppText color="secondary">{message}</AppText> : null}
        </View>
      </View>
      {action && <Button variant="text" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
  // The margins align the button's label with the text and absorb the touch target's padding.
  action: {
    alignSelf: 'flex-start',
    marginLeft: spacing.xl,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
