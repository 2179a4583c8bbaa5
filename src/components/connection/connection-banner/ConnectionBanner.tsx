import type { EpochMs } from '@phasecrest/domain';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatShortDate, formatTimeOfDay } from '../../../formatting/dates';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { colors, iconSizes, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';

interface ConnectionBannerProps {
  /** When the data on the screen was last current. */
  updatedAt?: EpochMs | null;
}

/** Renders only while the device is offline. Pass it as a `ScreenContainer`'s `banner`. */
export function ConnectionBanner({ updatedAt = null }: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <WifiOff size={iconSizes.sm} color={colors.warning} />
      <AppText variant="label" color="warning" style={styles.text}>
        {updatedAt === null
          ? t('connection.offline')
          : t('connection.offlineSince', {
              date: formatShortDate(updatedAt),
              time: formatTimeOfDay(updatedAt),
            })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningTint,
  },
  text: { flexShrink: 1 },
});
