import { getNearerLossObjective, type TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResetCountdown } from './ResetCountdown';
import { formatMoney } from '../../../formatting/money';
import { colors, iconSizes, spacing } from '../../../styles/tokens';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';

export function RemainingLossCard({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { rule, level, remainingLossCents } = getNearerLossObjective(account);
  const isSafe = level === 'safe';
  const Icon = isSafe ? ShieldCheck : ShieldAlert;

  return (
    <Card
      tone={isSafe ? undefined : 'warning'}
      style={styles.card}
      accessibilityHint={t('remainingLoss.hint')}
      onPress={() => navigation.navigate('RiskPlanner', { accountId: account.id })}
    >
      <Icon size={iconSizes.lg} color={isSafe ? colors.profit : colors.warning} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          <Trans
            t={t}
            i18nKey={`remainingLoss.${rule}`}
            values={{ amount: formatMoney(remainingLossCents) }}
            components={{
              figure: <AppText variant="figure" color={isSafe ? 'primary' : 'warning'} />,
            }}
          />
        </AppText>
        <ResetCountdown nextResetAt={account.nextResetAt} nearerRule={rule} />
      </View>
      <ChevronRight size={iconSizes.sm} color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, marginLeft: spacing.sm },
});
