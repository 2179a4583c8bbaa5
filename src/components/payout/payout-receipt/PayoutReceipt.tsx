import type { Payout } from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayoutSummaryCard } from './PayoutSummaryCard';
import { TransferReferenceCard } from './TransferReferenceCard';
import { formatMoney } from '../../../formatting/money';
import { Button } from '../../ui/button/Button';
import { Notice } from '../../ui/notice/Notice';
import { Receipt } from '../../ui/receipt/Receipt';
import { PayoutTimeline } from '../payout-timeline/PayoutTimeline';

const RECEIPT_STATUSES = {
  requested: 'pending',
  approved: 'pending',
  paid: 'success',
  rejected: 'failure',
} as const;

export function PayoutReceipt({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation('payout', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  const { status, amountCents, reason, transferReference } = payout;

  return (
    <Receipt
      status={RECEIPT_STATUSES[status]}
      title={formatMoney(amountCents)}
      message={t(`message.${status}`)}
    >
      {reason !== null && <Notice tone="loss" title={t('rejectionReason')} message={reason} />}
      {transferReference !== null && <TransferReferenceCard reference={transferReference} />}
      <PayoutTimeline payout={payout} />
      <PayoutSummaryCard payout={payout} />
      <Button
        variant="text"
        label={t('contactSupport')}
        onPress={() => navigation.navigate('NewTicket')}
      />
    </Receipt>
  );
}
