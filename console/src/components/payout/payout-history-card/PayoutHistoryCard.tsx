import type { Payout } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedList } from '../../../hooks/usePagedList';
import { getDetailPath } from '../../../navigation/paths';
import { Card } from '../../ui/card/Card';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';
import { PagedTable } from '../../ui/table/PagedTable';
import { RowLink } from '../../ui/table/RowLink';
import { Text } from '../../ui/text/Text';
import { Timestamp } from '../../ui/timestamp/Timestamp';
import { MethodName } from '../method-name/MethodName';

interface PayoutHistoryCardProps {
  title: string;
  emptyMessage: string;
  payouts: PagedList<Payout>;
}

export function PayoutHistoryCard({
  title,
  emptyMessage,
  payouts,
}: PayoutHistoryCardProps): ReactElement {
  const { t } = useTranslation(['payouts', 'common']);
  return (
    <Card title={title}>
      <PagedTable
        label={title}
        list={payouts}
        getItemKey={({ id }) => id}
        emptyState={<Text variant="secondary">{emptyMessage}</Text>}
        columns={[
          {
            header: t('request.createdAt'),
            renderCell: ({ createdAt }) => <Timestamp time={createdAt} />,
          },
          {
            header: t('destination.title'),
            renderCell: ({ destination }) => <MethodName destination={destination} />,
          },
          {
            header: t('common:columns.status'),
            renderCell: ({ status }) => <StatusBadge status={status} />,
          },
          {
            header: t('common:columns.amount'),
            align: 'end',
            renderCell: ({ id, amountCents }) => (
              <RowLink to={getDetailPath('payouts', id)}>
                <MoneyText cents={amountCents} />
              </RowLink>
            ),
          },
        ]}
      />
    </Card>
  );
}
