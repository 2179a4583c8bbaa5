import { calculateOpenProfit, calculateTodayProfit, type TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../../styles/tokens';
import { AccountBadgeRow } from '../../account/account-badge-row/AccountBadgeRow';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { FigureCell } from '../../ui/figure-cell/FigureCell';
import { FigureRow } from '../../ui/figure-cell/FigureRow';
import { HeroAmount } from '../../ui/money-text/HeroAmount';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { FreshnessLabel } from '../freshness-label/FreshnessLabel';

/** The accent from 12% opacity to none, so that the card's pressed state shows through. */
const GRADIENT_COLORS = [`${colors.accent}1F`, `${colors.accent}00`] as const;

export function EquityCard({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'figures' });
  const navigation = useNavigation();
  const hasFailed = account.status === 'failed';
  const isCurrent = account.status === 'active' || account.status === 'pending';

  return (
    <Card
      style={styles.card}
      accessibilityHint={t('hint')}
      onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
    >
      {!hasFailed && (
        <LinearGradient
          colors={GRADIENT_COLORS}
          start={{ x: 0.7, y: 0 }}
          end={{ x: 0.4, y: 0.8 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <AccountBadgeRow account={account}>
        <FreshnessLabel account={account} />
      </AccountBadgeRow>
      <View>
        <AppText variant="caption" color="muted">
          {t(hasFailed ? 'equityAtBreach' : 'equity')}
        </AppText>
        <HeroAmount cents={account.equityCents} />
      </View>
      <FigureRow>
        <FigureCell label={t('balance')} value={<MoneyText cents={account.balanceCents} />} />
        <FigureCell
          label={t('openProfit')}
          value={<MoneyText cents={calculateOpenProfit(account)} isSigned />}
        />
        <FigureCell
          label={t(isCurrent ? 'todayProfit' : 'lastDayProfit')}
          value={<MoneyText cents={calculateTodayProfit(account)} isSigned />}
        />
      </FigureRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
