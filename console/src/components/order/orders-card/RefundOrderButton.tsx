import { canRefundOrder, type Order, type TradingAccount } from '@phasecrest/domain';
import { Undo2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../../../src/formatting/money';
import { useCallable } from '../../../hooks/useCallable';
import { AccountName } from '../../account/account-name/AccountName';
import { TraderName } from '../../trader/trader-name/TraderName';
import { DialogButton } from '../../ui/dialog/DialogButton';
import { ReasonDialog } from '../../ui/dialog/ReasonDialog';
import { Notice } from '../../ui/notice/Notice';

interface RefundOrderButtonProps {
  order: Order;
  account: TradingAccount;
}

export function RefundOrderButton({ order, account }: RefundOrderButtonProps): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const refundOrder = useCallable('refundOrder');
  return (
    <DialogButton
      variant="destructive"
      size="compact"
      icon={Undo2}
      label={t('refund.action')}
      isAvailable={canRefundOrder(order)}
    >
      {(closeDialog) => (
        <ReasonDialog
          title={t('refund.title')}
          message={t('refund.message')}
          rows={[
            { label: t('common:columns.trader'), value: <TraderName userId={order.userId} /> },
            { label: t('common:columns.account'), value: <AccountName account={account} /> },
          ]}
          audience="operators"
          confirmLabel={t('refund.confirm', { amount: formatMoney(order.amountCents) })}
          successMessage={t('refund.succeeded')}
          isDestructive
          onConfirm={(reason) => refundOrder({ orderId: order.id, reason })}
          onClose={closeDialog}
        >
          {account.openPayoutId !== null && (
            <Notice tone="warning" message={t('refund.openPayout')} />
          )}
        </ReasonDialog>
      )}
    </DialogButton>
  );
}
