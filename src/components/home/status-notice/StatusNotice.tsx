import type { TradingAccount } from '@phasecrest/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedNotice } from './FailedNotice';
import { PassedNotice } from './PassedNotice';
import { SuspendedNotice } from './SuspendedNotice';
import { Notice } from '../../ui/notice/Notice';
import { DelayedDataNotice } from '../delayed-data-notice/DelayedDataNotice';

/** Says why the account's figures are not live, and what the trader can do next. */
export function StatusNotice({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation('home');
  switch (account.status) {
    case 'pending':
      return <Notice icon={Hourglass} title={t('pending.title')} message={t('pending.message')} />;
    case 'active':
      return <DelayedDataNotice account={account} />;
    case 'passed':
      return <PassedNotice account={account} />;
    case 'failed':
      return <FailedNotice account={account} />;
    case 'suspended':
      return <SuspendedNotice account={account} />;
  }
}
