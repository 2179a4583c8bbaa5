import type { NotificationType, UserNotification } from '@phasecrest/domain';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { formatShortDateTime } from '../../../formatting/dates';
import { useAccountsState } from '../../../hooks/useAccountsState';
import { NOTIFICATION_TONES } from '../../../styles/notificationTones';
import { colors, PRESSED_OPACITY, radii, spacing } from '../../../styles/tokens';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { AppText } from '../../ui/app-text/AppText';
import { IconDisc } from '../../ui/icon-disc/IconDisc';

/** Partial, because a newer server can send a type that this build does not know. */
const ICONS: Partial<Record<NotificationType, LucideIcon>> = {
  phase_passed: Trophy,
  account_failed: ShieldX,
  account_ready: KeyRound,
  payout_status: Wallet,
  ticket_reply: MessageCircle,
  rule_warning: TriangleAlert,
};

interface NotificationRowProps {
  notification: UserNotification;
  isOpening: boolean;
  onPress: () => void;
}

export function NotificationRow({
  notification,
  isOpening,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { type, targetId, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const getAccountTitle = useAccountTitle();
  // The text names no account, because it also appears on the lock screen.
  const accountRules = useAccountsState((state) => state.entriesById[targetId]?.account.rules);
  const time = formatShortDateTime(createdAt);
  const caption =
    accountRules === undefined
      ? time
      : t('accountCaption', { account: getAccountTitle(accountRules), time });

  return (
    <Pressable
      role="button"
      aria-label={t(isUnread ? 'unreadRowLabel' : 'rowLabel', { title, body, caption })}
      aria-busy={isOpening}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <IconDisc icon={ICONS[type] ?? Bell} tone={isUnread ? NOTIFICATION_TONES[type] : 'neutral'} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isUnread ? 'primary' : 'secondary'}>
          {title}
        </AppText>
        <AppText color={isUnread ? 'secondary' : 'muted'}>{body}</AppText>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      </View>
      <View style={styles.indicator}>
        {isOpening && <ActivityIndicator aria-hidden color={colors.accent} />}
        {isUnread && !isOpening && <View style={styles.unreadDot} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
  text: { flex: 1, gap: 2 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: spacing.lg,
    height: spacing.lg,
  },
  unreadDot: {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
