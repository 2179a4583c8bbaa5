import type { TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EligiblePayout } from '../../account/eligible-payout/EligiblePayout';
import { Button } from '../../ui/button/Button';
import { Divider } from '../../ui/divider/Divider';

/** Opens the Payouts tab rather than the form, since that tab explains a blocked request. */
export function PayoutShortcut({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <>
      <Divider />
      <EligiblePayout account={account} />
      <Button
        isCompact
        variant="secondary"
        icon={Wallet}
        label={t('links.payouts')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Payouts' })}
      />
    </>
  );
}
