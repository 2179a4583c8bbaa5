import type { ReactElement } from 'react';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { CredentialDetails } from '../components/credentials/credential-details/CredentialDetails';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { useAccount } from '../hooks/useAccount';
import type { ScreenProps } from '../navigation/routes';

const SKELETON_HEIGHTS = [24, 380, 160];

export function CredentialsScreen({ route }: ScreenProps<'Credentials'>): ReactElement {
  const account = useAccount(route.params.accountId);

  return (
    <ScreenContainer banner={<ConnectionBanner />}>
      <ResourceView resource={account} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
        {/* The key discards a revealed password when the next phase's login arrives. */}
        {(data) => <CredentialDetails key={data.login} account={data} />}
      </ResourceView>
    </ScreenContainer>
  );
}
