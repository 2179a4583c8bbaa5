import type { ReactElement } from 'react';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { AddMethodButton } from '../components/payout/add-method-button/AddMethodButton';
import { MethodList } from '../components/payout/method-list/MethodList';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { usePayoutMethods } from '../hooks/payouts/usePayoutMethods';

const SKELETON_HEIGHTS = [68, 68];

export function PayoutMethodsScreen(): ReactElement {
  const methods = usePayoutMethods();
  const footer = methods.data && (
    <AddMethodButton variant="primary" methodCount={methods.data.length} />
  );

  return (
    <ScreenContainer banner={<ConnectionBanner />} footer={footer}>
      <ResourceView resource={methods} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
        {(loadedMethods) => <MethodList methods={loadedMethods} />}
      </ResourceView>
    </ScreenContainer>
  );
}
