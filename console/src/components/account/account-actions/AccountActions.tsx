import { canResumeAccount, canSuspendAccount, type TradingAccount } from '@phasecrest/domain';
import { Pause, Play } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../../hooks/useCallable';
import { TraderName } from '../../trader/trader-name/TraderName';
import { DialogButton } from '../../ui/dialog/DialogButton';
import { ReasonDialog } from '../../ui/dialog/ReasonDialog';
import { AccountName } from '../account-name/AccountName';

export function AccountActions({ account }: { account: TradingAccount }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const suspendAccount = useCallable('suspendAccount');
  const resumeAccount = useCallable('resumeAccount');
  const rows = [
    { label: t('common:columns.account'), value: <AccountName account={account} /> },
    { label: t('common:columns.trader'), value: <TraderName userId={account.userId} /> },
  ];

  return (
    <>
      <DialogButton
        variant="destructive"
        icon={Pause}
        label={t('suspend.action')}
        isAvailable={canSuspendAccount(account)}
      >
        {(closeDialog) => (
          <ReasonDialog
            title={t('suspend.title')}
            message={t('suspend.message')}
            rows={[...rows, { label: t('trades.open'), value: account.openTrades.length }]}
            audience="trader"
            confirmLabel={t('suspend.confirm')}
            successMessage={t('suspend.succeeded')}
            isDestructive
            onConfirm={(reason) => suspendAccount({ accountId: account.id, reason })}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
      <DialogButton icon={Play} label={t('resume.action')} isAvailable={canResumeAccount(account)}>
        {(closeDialog) => (
          <ReasonDialog
            title={t('resume.title')}
            message={t('resume.message')}
            rows={rows}
            audience="operators"
            confirmLabel={t('resume.confirm')}
            successMessage={t('resume.succeeded')}
            onConfirm={(reason) => resumeAccount({ accountId: account.id, reason })}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
    </>
  );
}
