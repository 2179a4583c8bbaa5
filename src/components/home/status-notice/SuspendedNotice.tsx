import type { TradingAccount } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/notice/Notice';

export function SuspendedNotice({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'suspended' });
  const navigation = useNavigation();
  const cause = t(`cause.${account.suspension?.cause ?? 'operator'}`);
  const reason = account.suspension?.reason;
  return (
    <Notice
      tone="warning"
      icon={CirclePause}
      title={t('title')}
      message={reason ? t('reason', { cause, reason }) : cause}
      action={{ label: t('action'), onPress: () => navigation.navigate('Support') }}
    />
  );
}
