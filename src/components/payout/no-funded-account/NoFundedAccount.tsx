import { PAYOUT_INTERVAL_DAYS } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenCheckout } from '../../home/useOpenCheckout';
import { EmptyState } from '../../ui/empty-state/EmptyState';

interface NoFundedAccountProps {
  /** A challenge that the trader is already taking. */
  challengeAccountId?: string;
}

export function NoFundedAccount({ challengeAccountId }: NoFundedAccountProps): ReactElement {
  const { t } = useTranslation('payout', { keyPrefix: 'noFundedAccount' });
  const navigation = useNavigation();
  const openCheckout = useOpenCheckout();
  const hasChallenge = challengeAccountId !== undefined;
  const action = hasChallenge
    ? {
        label: t('viewJourney'),
        onPress: () => navigation.navigate('Journey', { accountId: challengeAccountId }),
      }
    : { label: t('buy'), onPress: openCheckout };

  return (
    <EmptyState
      icon={Wallet}
      title={t('title')}
      message={t(hasChallenge ? 'inProgressMessage' : 'message', { days: PAYOUT_INTERVAL_DAYS })}
      action={action}
    />
  );
}
