import type { LeaderboardRow } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RankMarker } from './RankMarker';
import { formatSignedMoney } from '../../../formatting/money';
import { formatSignedPercentage } from '../../../formatting/numbers';
import { colors, fontFamilies, radii, spacing } from '../../../styles/tokens';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { getCountryName } from '../../auth/country-picker/searchCountries';
import { AppText } from '../../ui/app-text/AppText';
import { CountryFlag } from '../../ui/country-flag/CountryFlag';
import { getProfitColor } from '../../ui/money-text/MoneyText';

interface RankingRowProps {
  row: LeaderboardRow;
  isPinned?: boolean;
}

export function RankingRow({ row, isPinned = false }: RankingRowProps): ReactElement {
  const { t } = useTranslation('leaderboard', { keyPrefix: 'row' });
  const { rank, alias, country, gainPct, profitCents, isOwn } = row;
  const accountTitle = useAccountTitle()(row);
  const account = isOwn ? t('ownAccount', { account: accountTitle }) : accountTitle;
  const gain = formatSignedPercentage(gainPct);
  const profit = formatSignedMoney(profitCents);
  const label = t('label', {
    rank,
    alias,
    country: getCountryName(country),
    account,
    gain,
    profit,
  });

  return (
    <View
      accessible
      role="group"
      aria-label={isPinned ? t('pinnedLabel', { label }) : label}
      style={[styles.row, isOwn && styles.own, isPinned && styles.pinned]}
    >
      <RankMarker rank={rank} />
      <CountryFlag countryCode={country} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {alias}
          </AppText>
          <AppText variant="figure" color={getProfitColor(profitCents)}>
            {gain}
          </AppText>
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <AppText variant="caption" color="muted">
            {accountTitle}
          </AppText>
          <AppText variant="caption" color="secondary" style={styles.profit}>
            {profit}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  own: { borderRadius: radii.md, backgroundColor: colors.accentTint },
  pinned: { borderWidth: 1, borderColor: colors.accent },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  profit: { marginLeft: 'auto', fontFamily: fontFamilies.mono },
});
