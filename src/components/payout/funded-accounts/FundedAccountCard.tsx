import type { TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestDisabledReason } from '../../../hooks/payouts/useRequestDisabledReason';
import { Button } from '../../ui/button/Button';
import { EligibleAmountCard } from '../eligible-amount-card/EligibleAmountCard';

export function FundedAccountCard({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('payout');
  const navigation = useNavigation();
  const disabledReason = useRequestDisabledReason(account);

  return (
    <EligibleAmountCard account={account}>
      <Button
        label={t('requestButton')}
        disabledReason={disabledReason}
        onPress={() => navigation.navigate('RequestPayout', { accountId: account.id })}
      />
    </EligibleAmountCard>
  );
}
