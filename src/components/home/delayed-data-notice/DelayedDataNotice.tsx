import type { TradingAccount } from '@phasecrest/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsDataDelayed } from './useIsDataDelayed';
import { Notice } from '../../ui/notice/Notice';

export function DelayedDataNotice({ account }: { account: TradingAccount }): ReactElement | null {
  const { t } = useTranslation('home');
  const isDelayed = useIsDataDelayed(account);
  if (!isDelayed) return null;
  return (
    <Notice
      tone="warning"
      icon={ClockAlert}
      title={t('delayed.title')}
      message={t('delayed.message')}
    />
  );
}
