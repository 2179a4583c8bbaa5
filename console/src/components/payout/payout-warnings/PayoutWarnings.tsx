import { findApprovalBlocker, type Payout, type TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountStatusNotice } from '../../account/account-status-notice/AccountStatusNotice';
import { Notice } from '../../ui/notice/Notice';

interface PayoutWarningsProps {
  payout: Payout;
  account: TradingAccount;
}

/** What an operator must know before deciding an open payout. */
export function PayoutWarnings({ payout, account }: PayoutWarningsProps): ReactElement | null {
  const { t } = useTranslation(['payouts', 'errors']);
  if (payout.status === 'paid' || payout.status === 'rejected') return null;
  const blocker = payout.status === 'requested' ? findApprovalBlocker(payout, account) : null;

  return (
    <>
      {account.status === 'failed' && (
        <Notice
          tone="warning"
          title={t('accountFailed.title')}
          message={t('accountFailed.message')}
        />
      )}
      <AccountStatusNotice account={account} />
      {blocker !== null && <Notice tone="info" message={t(`errors:${blocker}`)} />}
    </>
  );
}
