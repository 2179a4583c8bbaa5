import type { ReactElement } from 'react';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { IdentityForm } from '../components/settings/identity-form/IdentityForm';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { useProfile } from '../hooks/useProfile';

const SKELETON_HEIGHTS = [100, 76, 48];

export function EditProfileScreen(): ReactElement {
  const profileResource = useProfile();
  return (
    <ScreenContainer banner={<ConnectionBanner />}>
      <ResourceView
        resource={profileResource}
        skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}
      >
        {(profile) => <IdentityForm profile={profile} />}
      </ResourceView>
    </ScreenContainer>
  );
}
