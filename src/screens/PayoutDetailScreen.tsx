import type { ReactElement } from 'react';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { PayoutReceipt } from '../components/payout/payout-receipt/PayoutReceipt';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { usePayout } from '../hooks/payouts/usePayout';
import type { ScreenProps } from '../navigation/routes';

const SKELETON_HEIGHTS = [160, 200, 148];

export function PayoutDetailScreen({ route }: ScreenProps<'PayoutDetail'>): ReactElement {
  const payout = usePayout(route.params.payoutId);

  return (
    <ScreenContainer banner={<ConnectionBanner />}>
      <ResourceView resource={payout} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
        {(loadedPayout) => <PayoutReceipt payout={loadedPayout} />}
      </ResourceView>
    </ScreenContainer>
  );
}
