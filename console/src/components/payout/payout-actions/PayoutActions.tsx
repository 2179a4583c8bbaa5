import {
  canChangePayoutStatus,
  findApprovalBlocker,
  type Payout,
  type TradingAccount,
} from '@phasecrest/domain';
import { BanknoteArrowUp, Check, UserCheck, X } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkPaidDialog } from './MarkPaidDialog';
import { RejectPayoutDialog } from './RejectPayoutDialog';
import { TakeOverDialog } from './TakeOverDialog';
import { usePayoutAssignment } from '../../../hooks/payoutQueries';
import { useCallable } from '../../../hooks/useCallable';
import { TraderName } from '../../trader/trader-name/TraderName';
import { ConfirmationDialog } from '../../ui/dialog/ConfirmationDialog';
import { DialogButton } from '../../ui/dialog/DialogButton';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';
import { Text } from '../../ui/text/Text';
import { useDestinationRows } from '../destination-card/useDestinationRows';

interface PayoutActionsProps {
  payout: Payout;
  account: TradingAccount;
  canSendTransfer: boolean;
}

export function PayoutActions({
  payout,
  account,
  canSendTransfer,
}: PayoutActionsProps): ReactElement {
  const { t } = useTranslation(['payouts', 'common']);
  const approvePayout = useCallable('approvePayout');
  const { entryQuery, isAssignee } = usePayoutAssignment(payout);
  const destinationRows = useDestinationRows(payout, canSendTransfer);
  const rows = [
    { label: t('common:columns.amount'), value: <MoneyText cents={payout.amountCents} /> },
    { label: t('common:columns.trader'), value: <TraderName userId={payout.userId} /> },
    { label: t('accountStatus'), value: <StatusBadge status={account.status} /> },
    ...destinationRows.map(({ label, text }) => ({
      label,
      value: <Text variant="code">{text}</Text>,
    })),
  ];

  return (
    <>
      <DialogButton
        variant="destructive"
        icon={X}
        label={t('reject.action')}
        isAvailable={payout.status === 'requested' || canSendTransfer}
      >
        {(closeDialog) => (
          <RejectPayoutDialog payout={payout} account={account} rows={rows} onClose={closeDialog} />
        )}
      </DialogButton>
      <DialogButton
        icon={Check}
        label={t('approve.action')}
        isAvailable={canChangePayoutStatus(payout, 'approved')}
        isDisabled={findApprovalBlocker(payout, account) !== null}
      >
        {(closeDialog) => (
          <ConfirmationDialog
            title={t('approve.title')}
            message={t('approve.message')}
            rows={rows}
            confirmLabel={t('approve.confirm')}
            successMessage={t('approve.succeeded')}
            onConfirm={() => approvePayout({ payoutId: payout.id })}
            onClose={closeDialog}
          />
        )}
      </DialogButton>
      <DialogButton
        icon={BanknoteArrowUp}
        label={t('markPaid.action')}
        isAvailable={canSendTransfer}
      >
        {(closeDialog) => <MarkPaidDialog payoutId={payout.id} rows={rows} onClose={closeDialog} />}
      </DialogButton>
      <DialogButton
        variant="secondary"
        icon={UserCheck}
        label={t('takeOver.action')}
        isAvailable={payout.status === 'approved' && entryQuery.isSuccess && !isAssignee}
      >
        {(closeDialog) => <TakeOverDialog payout={payout} rows={rows} onClose={closeDialog} />}
      </DialogButton>
    </>
  );
}
