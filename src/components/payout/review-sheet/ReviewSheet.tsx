import type { PayoutMethod, PayoutSplit, TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDestinationRows } from './useDestinationRows';
import { formatMoney } from '../../../formatting/money';
import { useCallable } from '../../../hooks/useCallable';
import { useLoginLabel } from '../../account/account-title/useLoginLabel';
import { ConfirmationSheet } from '../../ui/confirmation-sheet/ConfirmationSheet';
import { LabeledValueCard } from '../../ui/labeled-value/LabeledValueCard';

/** A snapshot, so that live updates cannot change what the trader is confirming. */
export interface PayoutDraft {
  /** Reused by every attempt to confirm this draft. */
  requestId: string;
  account: TradingAccount;
  method: PayoutMethod;
  split: PayoutSplit;
}

interface ReviewSheetProps {
  draft: PayoutDraft;
  onRequested: () => void;
  onClose: () => void;
}

export function ReviewSheet({ draft, onRequested, onClose }: ReviewSheetProps): ReactElement {
  const { requestId, account, method, split } = draft;
  const { t } = useTranslation('payout');
  const getLoginLabel = useLoginLabel();
  const destinationRows = useDestinationRows(method);
  const requestPayout = useCallable('requestPayout', { onSuccess: onRequested });

  function handleConfirm(): void {
    void requestPayout.execute({
      requestId,
      accountId: account.id,
      amountCents: split.amountCents,
      methodId: method.id,
      destination: method,
    });
  }

  return (
    <ConfirmationSheet
      isVisible
      title={t('review.title')}
      message={t('review.warning')}
      rows={[
        { label: t('split.youReceive'), value: formatMoney(split.amountCents), color: 'profit' },
        { label: t('destination.sendTo'), value: method.label, isFigure: false },
        ...destinationRows,
      ]}
      confirmLabel={t('review.confirm')}
      cancelLabel={t('review.edit')}
      isLoading={requestPayout.isPending}
      error={requestPayout.errorMessage}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <LabeledValueCard
        rows={[
          { label: t('detail.account'), value: getLoginLabel(account), isFigure: false },
          { label: t('split.debit'), value: formatMoney(split.debitCents) },
          { label: t('split.newBalance'), value: formatMoney(split.newBalanceCents) },
        ]}
      />
    </ConfirmationSheet>
  );
}
