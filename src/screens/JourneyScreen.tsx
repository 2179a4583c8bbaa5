import type { ReactElement } from 'react';

import { BreachLinks } from '../components/account/breach-links/BreachLinks';
import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { JourneyTimeline } from '../components/journey/journey-timeline/JourneyTimeline';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { usePhaseRecords } from '../hooks/account/usePhaseRecords';
import { combineResources } from '../hooks/resource';
import { useAccount } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/routes';

const SKELETON_HEIGHTS = [20, 180, 180, 100];

export function JourneyScreen({ route }: ScreenProps<'Journey'>): ReactElement {
  const { accountId } = route.params;
  const journey = combineResources(useAccount(accountId), usePhaseRecords(accountId));

  return (
    <ScreenContainer banner={<ConnectionBanner />}>
      <ResourceView resource={journey} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
        {([account, phaseRecords]) => (
          <>
            <JourneyTimeline account={account} phaseRecords={phaseRecords} />
            {account.breachCount > 0 && <BreachLinks account={account} />}
          </>
        )}
      </ResourceView>
    </ScreenContainer>
  );
}
