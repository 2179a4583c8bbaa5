import {
  calculateEligiblePayout,
  calculateUnpaidProfit,
  type TradingAccount,
} from '@phasecrest/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMoney } from '../../../formatting/money';
import { formatBps } from '../../../formatting/numbers';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { useLoginLabel } from '../../account/account-title/useLoginLabel';
import { AppText } from '../../ui/app-text/AppText';
import { Card } from '../../ui/card/Card';
import { HeroAmount } from '../../ui/money-text/HeroAmount';

interface EligibleAmountCardProps {
  account: TradingAccount;
  children?: ReactNode;
}

export function EligibleAmountCard({ account, children }: EligibleAmountCardProps): ReactElement {
  const { t } = useTranslation('payout');
  const getAccountTitle = useAccountTitle();
  const getLoginLabel = useLoginLabel();
  const shareText = t('eligibleShare', {
    split: formatBps(account.rules.profitSplitBps),
    profit: formatMoney(calculateUnpaidProfit(account)),
  });

  return (
    <Card
      title={getAccountTitle(account.rules)}
      accessory={
        <AppText variant="caption" color="muted">
          {getLoginLabel(account)}
        </AppText>
      }
    >
      <View>
        <AppText variant="caption" color="muted">
          {account.status === 'active' ? shareText : t('eligibleInactive')}
        </AppText>
        <HeroAmount cents={calculateEligiblePayout(account)} />
      </View>
      {children}
    </Card>
  );
}
