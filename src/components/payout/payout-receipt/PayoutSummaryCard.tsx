import { isRefundPending, maskDestination, type Payout } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../formatting/money';
import { useAccount } from '../../../hooks/useAccount';
import { useAccountTitle } from '../../account/account-title/useAccountTitle';
import { useLoginLabel } from '../../account/account-title/useLoginLabel';
import { Card } from '../../ui/card/Card';
import { LabeledValue } from '../../ui/labeled-value/LabeledValue';

export function PayoutSummaryCard({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation('payout', { keyPrefix: 'detail' });
  const getAccountTitle = useAccountTitle();
  const getLoginLabel = useLoginLabel();
  const { data: account } = useAccount(payout.accountId);
  const { destination, amountCents, debitCents } = payout;
  const debitState = isRefundPending(payout) ? 'refunding' : payout.debitStatus;

  return (
    <Card>
      {account && (
        <LabeledValue
          label={t('account')}
          value={getAccountTitle(account.rules)}
          description={getLoginLabel(account)}
          isFigure={false}
        />
      )}
      {destination && (
        <LabeledValue
          label={t('destination')}
          value={maskDestination(destination)}
          description={destination.label}
        />
      )}
      <LabeledValue
        label={t(`debit.${debitState}`)}
        value={formatMoney(debitCents)}
        description={t('debitDescription', { amount: formatMoney(debitCents - amountCents) })}
      />
    </Card>
  );
}
