import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { AccountDashboard } from '../components/home/account-dashboard/AccountDashboard';
import { DashboardConnectionBanner } from '../components/home/dashboard-connection-banner/DashboardConnectionBanner';
import { HomeHeader } from '../components/home/home-header/HomeHeader';
import { NoAccounts } from '../components/home/no-accounts/NoAccounts';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { useAccounts } from '../hooks/useAccounts';
import { useAccountsState } from '../hooks/useAccountsState';
import { useSelectedAccount } from '../hooks/useSelectedAccount';

const SKELETON_HEIGHTS = [178, 64, 236, 104];

export function HomeScreen(): ReactElement {
  const accounts = useAccounts();
  const { account } = useSelectedAccount();
  // A first purchase selects its account before the listener delivers it.
  const hasSelection = useAccountsState((state) => state.selectedAccountId !== null);
  const scrollViewRef = useRef<ScrollView>(null);

  // The notice for another account or a new status is at the top.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [account?.id, account?.status]);

  const skeleton = <SkeletonCards heights={SKELETON_HEIGHTS} />;

  function renderContent(): ReactElement {
    if (account) return <AccountDashboard key={account.id} account={account} />;
    return hasSelection ? skeleton : <NoAccounts />;
  }

  return (
    <ScreenContainer
      header={<HomeHeader accounts={accounts.data} />}
      banner={<DashboardConnectionBanner account={account} />}
      scrollViewRef={scrollViewRef}
      onRefresh={accounts.retry}
    >
      <ResourceView resource={accounts} skeleton={skeleton}>
        {renderContent}
      </ResourceView>
    </ScreenContainer>
  );
}
