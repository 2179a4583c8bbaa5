import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { PayoutHistoryRow } from '../components/payout/payout-history-row/PayoutHistoryRow';
import { PayoutsOverview } from '../components/payout/payouts-overview/PayoutsOverview';
import { AppText } from '../components/ui/app-text/AppText';
import { PagedList } from '../components/ui/paged-list/PagedList';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { usePayoutHistory } from '../hooks/payouts/usePayoutHistory';
import { useAccounts } from '../hooks/useAccounts';
import { useDataUpdatedAt } from '../hooks/useDataUpdatedAt';

const SKELETON_HEIGHTS = [64, 64, 64];

export function PayoutsScreen(): ReactElement {
  const { t } = useTranslation('payout');
  const accounts = useAccounts();
  const history = usePayoutHistory();
  const activeAccount = accounts.data?.find(({ status }) => status === 'active') ?? null;
  const updatedAt = useDataUpdatedAt(activeAccount);

  return (
    <ScreenContainer isScrollable={false} banner={<ConnectionBanner updatedAt={updatedAt} />}>
      <PagedList
        header={<PayoutsOverview accounts={accounts} />}
        items={history.data ?? []}
        renderItem={(payout) => <PayoutHistoryRow payout={payout} />}
        getItemKey={(payout) => payout.id}
        hasMore={history.hasMore}
        onLoadMore={history.loadMore}
        emptyState={
          <ResourceView resource={history} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
            {() => <AppText color="muted">{t('history.empty')}</AppText>}
          </ResourceView>
        }
      />
    </ScreenContainer>
  );
}
