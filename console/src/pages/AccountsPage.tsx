import { ACCOUNT_STATUSES } from '@phasecrest/domain';
import { ChartCandlestick } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountsTable } from '../components/account/accounts-table/AccountsTable';
import { PageLayout } from '../components/shell/page-layout/PageLayout';
import { Card } from '../components/ui/card/Card';
import { OptionalFilter } from '../components/ui/chip-group/OptionalFilter';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { NoMatches } from '../components/ui/empty-state/NoMatches';
import { SearchField } from '../components/ui/form/SearchField';
import { Row } from '../components/ui/layout/Layout';
import { Notice } from '../components/ui/notice/Notice';
import { useAccountSearch } from '../hooks/accountQueries';
import { useUrlFilter, useUrlOption } from '../hooks/useUrlFilter';

export function AccountsPage(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const [searchText, setSearchText] = useUrlFilter('search');
  const [status, setStatus] = useUrlOption('status', ACCOUNT_STATUSES);
  const accounts = useAccountSearch({ searchText, status });
  const emptyState =
    searchText || status ? (
      <NoMatches message={t(searchText ? 'list.noSearchMatch' : 'list.noStatusMatch')} />
    ) : (
      <EmptyState
        icon={ChartCandlestick}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );

  return (
    <PageLayout title={t('common:sections.accounts')} description={t('list.description')}>
      <Row justify="space-between">
        <OptionalFilter
          label={t('common:columns.status')}
          values={ACCOUNT_STATUSES}
          getLabel={(value) => t(`common:status.${value}`)}
          value={status}
          onChange={setStatus}
        />
        <SearchField label={t('list.search')} value={searchText} onSearch={setSearchText} />
      </Row>
      {accounts.query.data?.isTruncated && <Notice tone="info" message={t('list.truncated')} />}
      <Card>
        <AccountsTable accounts={accounts} emptyState={emptyState} />
      </Card>
    </PageLayout>
  );
}
