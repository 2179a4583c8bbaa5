import { isDataDelayed, SECOND_MS, type TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatElapsedTime } from '../../../formatting/durations';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDataUpdatedAt } from '../../../hooks/useDataUpdatedAt';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { colors, radii, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';

/** A component of its own, because it renders every second. */
export function UpdatedAgoLabel({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('home');
  const currentTime = useCurrentTime(SECOND_MS);
  const updatedAt = useDataUpdatedAt(account);
  const isLive = useIsOnline() && !isDataDelayed(updatedAt, currentTime);

  return (
    <View style={styles.label}>
      <View style={[styles.dot, { backgroundColor: isLive ? colors.profit : colors.warning }]} />
      <AppText variant="caption" color="muted" style={styles.text}>
        {updatedAt === null
          ? t('freshness.waiting')
          : t('freshness.updated', { elapsedTime: formatElapsedTime(currentTime - updatedAt) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  dot: { width: spacing.xs, height: spacing.xs, borderRadius: radii.pill },
  text: { fontVariant: ['tabular-nums'] },
});
