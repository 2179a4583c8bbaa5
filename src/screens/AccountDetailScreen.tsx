import { useLayoutEffect, type ReactElement } from 'react';

import { useAccountTitle } from '../components/account/account-title/useAccountTitle';
import { AccountOverview } from '../components/account-detail/account-overview/AccountOverview';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { DashboardConnectionBanner } from '../components/home/dashboard-connection-banner/DashboardConnectionBanner';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { useAccount } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/routes';

const SKELETON_HEIGHTS = [396, 44, 280];

export function AccountDetailScreen({
  route,
  navigation,
}: ScreenProps<'AccountDetail'>): ReactElement {
  const account = useAccount(route.params.accountId);
  const getAccountTitle = useAccountTitle();
  const title = account.data && getAccountTitle(account.data.rules);

  useLayoutEffect(() => {
    if (title !== undefined) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <ScreenContainer banner={<DashboardConnectionBanner account={account.data ?? null} />}>
      <ResourceView resource={account} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
        {(data) => <AccountOverview account={data} />}
      </ResourceView>
    </ScreenContainer>
  );
}
