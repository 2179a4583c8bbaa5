import type { TradingAccount } from '@phasecrest/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../../../src/formatting/dates';
import type { PagedList } from '../../../hooks/usePagedList';
import { TraderName } from '../../trader/trader-name/TraderName';
import { MoneyText } from '../../ui/money-text/MoneyText';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';
import { PagedTable } from '../../ui/table/PagedTable';
import { AccountRowLink } from '../account-row-link/AccountRowLink';
import { PhaseBadge } from '../phase-badge/PhaseBadge';

interface AccountsTableProps {
  accounts: PagedList<TradingAccount>;
  emptyState: ReactNode;
}

export function AccountsTable({ accounts, emptyState }: AccountsTableProps): ReactElement {
  const { t } = useTranslation(['common', 'accounts']);
  return (
    <PagedTable
      label={t('sections.accounts')}
      list={accounts}
      getItemKey={({ id }) => id}
      emptyState={emptyState}
      columns={[
        {
          header: t('columns.account'),
          renderCell: (account) => <AccountRowLink account={account} />,
        },
        {
          header: t('columns.trader'),
          width: '28%',
          renderCell: ({ userId }) => <TraderName userId={userId} />,
        },
        { header: t('columns.phase'), renderCell: ({ phase }) => <PhaseBadge phase={phase} /> },
        {
          header: t('columns.status'),
          renderCell: ({ status }) => <StatusBadge status={status} />,
        },
        {
          header: t('accounts:fields.createdAt'),
          renderCell: ({ createdAt }) => formatDate(createdAt),
        },
        {
          header: t('accounts:figures.balance'),
          align: 'end',
          renderCell: ({ balanceCents }) => <MoneyText cents={balanceCents} />,
        },
        {
          header: t('accounts:figures.equity'),
          align: 'end',
          renderCell: ({ equityCents }) => <MoneyText cents={equityCents} />,
        },
      ]}
    />
  );
}
