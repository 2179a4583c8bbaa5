import { getPreviousPhase, type TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShortMoney } from '../../../formatting/money';
import { AppText } from '../../ui/app-text/AppText';
import { Button } from '../../ui/button/Button';
import { Card } from '../../ui/card/Card';

/** Also announces a pass, because the `passed` status lasts only until the next login exists. */
export function FirstTradeCard({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['home', 'account']);
  const navigation = useNavigation();
  const phaseName = t(`account:phase.${account.phase}`);
  const passedPhase = getPreviousPhase(account.rules.type, account.phase);
  const { title, message } =
    passedPhase === null
      ? { title: t('firstTrade.title', { phase: phaseName }), message: t('firstTrade.message') }
      : {
          title: t('passed.title', { phase: t(`account:phase.${passedPhase}`) }),
          message: t('firstTrade.nextPhaseMessage', {
            phase: phaseName,
            balance: formatShortMoney(account.startBalanceCents),
          }),
        };

  return (
    <Card tone={passedPhase === null ? 'accent' : 'profit'} title={title}>
      <AppText color="secondary">{message}</AppText>
      <Button
        icon={KeyRound}
        label={t('firstTrade.action')}
        onPress={() => navigation.navigate('Credentials', { accountId: account.id })}
      />
    </Card>
  );
}
