import type { TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button/Button';
import { ButtonRow } from '../../ui/button/ButtonRow';

export function DashboardLinks({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'links' });
  const navigation = useNavigation();
  const params = { accountId: account.id };
  return (
    <ButtonRow>
      <Button
        isCompact
        variant="secondary"
        icon={ChartLine}
        label={t('accountDetail')}
        onPress={() => navigation.navigate('AccountDetail', params)}
      />
      {account.status === 'active' && (
        <Button
          isCompact
          variant="secondary"
          icon={KeyRound}
          label={t('credentials')}
          onPress={() => navigation.navigate('Credentials', params)}
        />
      )}
    </ButtonRow>
  );
}
