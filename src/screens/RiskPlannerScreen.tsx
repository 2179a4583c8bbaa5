import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { DashboardConnectionBanner } from '../components/home/dashboard-connection-banner/DashboardConnectionBanner';
import { RiskPlanner } from '../components/risk/risk-planner/RiskPlanner';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { useAccount } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/routes';

const SKELETON_HEIGHTS = [20, 46, 100, 208, 132];

export function RiskPlannerScreen({ route, navigation }: ScreenProps<'RiskPlanner'>): ReactElement {
  const { t } = useTranslation('risk', { keyPrefix: 'inactive' });
  const accountResource = useAccount(route.params.accountId);

  return (
    <ScreenContainer banner={<DashboardConnectionBanner account={accountResource.data ?? null} />}>
      <ResourceView
        resource={accountResource}
        skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}
      >
        {(account) =>
          account.status === 'active' ? (
            <RiskPlanner account={account} />
          ) : (
            <EmptyState
              icon={Calculator}
              title={t('title')}
              message={t('message')}
              action={{ label: t('action'), onPress: navigation.goBack }}
            />
          )
        }
      </ResourceView>
    </ScreenContainer>
  );
}
