import type { Payout, PayoutStatus } from '@phasecrest/domain';
import { Wallet } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePayoutAssignment, usePayoutQueue } from '../../../hooks/payoutQueries';
import { useReferencedDocument } from '../../../hooks/useDocument';
import { getDetailPath } from '../../../navigation/paths';
import { AccountName } from '../../account/account-name/AccountName';
import { TraderName } from '../../trader/trader-name/TraderName';
import { Badge } from '../../ui/badge/Badge';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { Row } from '../../ui/layout/Layout';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';
import { PagedTable } from '../../ui/table/PagedTable';
import { RowLink } from '../../ui/table/RowLink';
import { Text } from '../../ui/text/Text';
import { Timestamp } from '../../ui/timestamp/Timestamp';
import { DebitBadge } from '../debit-badge/DebitBadge';
import { MethodName } from '../method-name/MethodName';

function AccountCell({ accountId }: { accountId: string }): ReactElement | null {
  const account = useReferencedDocument('accounts', accountId).data;
  if (!account) return null;
  return (
    <Row>
      <div>
        <AccountName account={account} />
      </div>
      {account.status !== 'active' && <StatusBadge status={account.status} />}
    </Row>
  );
}

function AssigneeCell({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation('payouts');
  const { entryQuery, isAssignee } = usePayoutAssignment(payout);
  if (isAssignee) return <Badge tone="accent" label={t('assignee.self.name')} />;
  const entry = entryQuery.data;
  return (
    <Text variant="caption">
      {entry === null ? t('assignee.unknown.name') : entry?.operatorEmail}
    </Text>
  );
}

export function PayoutQueue({ status }: { status: PayoutStatus }): ReactElement {
  const { t } = useTranslation(['payouts', 'common']);
  const payouts = usePayoutQueue(status);
  return (
    <PagedTable
      label={t('common:sections.payouts')}
      list={payouts}
      getItemKey={({ id }) => id}
      emptyState={
        <EmptyState
          icon={Wallet}
          title={t(`queue.${status}.emptyTitle`)}
          message={t(`queue.${status}.emptyMessage`)}
        />
      }
      columns={[
        {
          header: t('common:columns.trader'),
          width: '24%',
          renderCell: ({ id, userId }) => (
            <RowLink to={getDetailPath('payouts', id)}>
              <TraderName userId={userId} />
            </RowLink>
          ),
        },
        {
          header: t('common:columns.account'),
          width: '20%',
          renderCell: ({ accountId }) => <AccountCell accountId={accountId} />,
        },
        {
          header: t('destination.title'),
          renderCell: ({ destination }) => <MethodName destination={destination} />,
        },
        // An approved payout's debit is always confirmed.
        status === 'approved'
          ? {
              header: t('assignee.column'),
              width: '20%',
              renderCell: (payout) => <AssigneeCell payout={payout} />,
            }
          : {
              header: t('request.debit'),
              renderCell: ({ debitStatus }) => <DebitBadge status={debitStatus} />,
            },
        {
          header: t('request.createdAt'),
          renderCell: ({ createdAt }) => <Timestamp time={createdAt} showsAge />,
        },
        {
          header: t('common:columns.amount'),
          align: 'end',
          renderCell: ({ amountCents }) => <MoneyText cents={amountCents} />,
        },
      ]}
    />
  );
}
