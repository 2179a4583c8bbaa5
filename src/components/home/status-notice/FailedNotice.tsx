import { getNearerLossObjective, type TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../formatting/money';
import { Button } from '../../ui/button/Button';
import { ButtonRow } from '../../ui/button/ButtonRow';
import { Notice } from '../../ui/notice/Notice';
import { useOpenCheckout } from '../useOpenCheckout';

export function FailedNotice({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['home', 'account']);
  const navigation = useNavigation();
  const openCheckout = useOpenCheckout();
  // A failed account keeps the figures of the record that breached it.
  const { rule, thresholdCents } = getNearerLossObjective(account);

  return (
    <>
      <Notice
        tone="loss"
        icon={ShieldX}
        title={t(`account:breachTitle.${rule}`)}
        message={t('failed.message', {
          equity: formatMoney(account.equityCents),
          threshold: formatMoney(thresholdCents),
        })}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('failed.report')}
          onPress={() => navigation.navigate('BreachReport', { accountId: account.id })}
        />
        <Button
          isCompact
          label={t('failed.newChallenge')}
          onPress={() => openCheckout({ productId: account.productId })}
        />
      </ButtonRow>
    </>
  );
}
