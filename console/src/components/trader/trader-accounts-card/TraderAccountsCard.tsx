import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTraderAccounts } from '../../../hooks/accountQueries';
import { AccountRowLink } from '../../account/account-row-link/AccountRowLink';
import { PhaseBadge } from '../../account/phase-badge/PhaseBadge';
import { Card } from '../../ui/card/Card';
import { StatusBadge } from '../../ui/status-badge/StatusBadge';
import { PagedTable } from '../../ui/table/PagedTable';
import { Text } from '../../ui/text/Text';

export function TraderAccountsCard({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const accounts = useTraderAccounts(userId);
  return (
    <Card title={t('sections.accounts')}>
      <PagedTable
        label={t('sections.accounts')}
        list={accounts}
        getItemKey={({ id }) => id}
        emptyState={<Text variant="secondary">{t('trader.noAccounts')}</Text>}
        columns={[
          {
            header: t('columns.account'),
            renderCell: (account) => <AccountRowLink account={account} />,
          },
          { header: t('columns.phase'), renderCell: ({ phase }) => <PhaseBadge phase={phase} /> },
          {
            header: t('columns.status'),
            align: 'end',
            renderCell: ({ status }) => <StatusBadge status={status} />,
          },
        ]}
      />
    </Card>
  );
}
