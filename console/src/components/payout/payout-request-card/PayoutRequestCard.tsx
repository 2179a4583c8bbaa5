import type { Payout } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime } from '../../../../../src/formatting/dates';
import { Card } from '../../ui/card/Card';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { Text } from '../../ui/text/Text';
import { ValueList } from '../../ui/value-list/ValueList';
import { DebitBadge } from '../debit-badge/DebitBadge';

const TIME_FIELDS = ['createdAt', 'approvedAt', 'paidAt', 'rejectedAt'] as const;

export function PayoutRequestCard({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation('payouts');
  const timeRows = TIME_FIELDS.map((field) => ({
    label: t(`request.${field}`),
    value: payout[field] && formatDateTime(payout[field]),
  }));

  return (
    <Card title={t('request.title')}>
      <ValueList
        rows={[
          { label: t('request.traderShare'), value: <MoneyText cents={payout.amountCents} /> },
          {
            label: t('request.firmShare'),
            value: <MoneyText cents={payout.debitCents - payout.amountCents} />,
          },
          {
            label: t('request.debit'),
            value: (
              <>
                <DebitBadge status={payout.debitStatus} /> <MoneyText cents={payout.debitCents} />
              </>
            ),
          },
          ...timeRows,
          {
            label: t('request.transferReference'),
            value: payout.transferReference && (
              <Text variant="code">{payout.transferReference}</Text>
            ),
          },
          { label: t('request.reason'), value: payout.reason },
        ]}
      />
    </Card>
  );
}
