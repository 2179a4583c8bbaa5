import type { ReactElement } from 'react';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ResourceView } from '../components/connection/resource-view/ResourceView';
import { DeletionForm } from '../components/settings/deletion-form/DeletionForm';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { SkeletonCards } from '../components/ui/skeleton/SkeletonCards';
import { useAccounts } from '../hooks/useAccounts';
import { useScrollToEndOnKeyboard } from '../hooks/useScrollToEndOnKeyboard';
import { useSessionStore } from '../stores/sessionStore';

const SKELETON_HEIGHTS = [88, 160, 160];

function DeletionFormWithAccounts(): ReactElement {
  return (
    <ResourceView resource={useAccounts()} skeleton={<SkeletonCards heights={SKELETON_HEIGHTS} />}>
      {(accounts) => <DeletionForm accounts={accounts} />}
    </ResourceView>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const scrollView = useScrollToEndOnKeyboard();
  // Before sign-up is complete, the user has no trading account, and the rules deny the query.
  const isSignUpComplete = useSessionStore((session) => session.status === 'signed_in');
  return (
    <ScreenContainer banner={<ConnectionBanner />} scrollViewRef={scrollView}>
      {isSignUpComplete ? <DeletionFormWithAccounts /> : <DeletionForm accounts={[]} />}
    </ScreenContainer>
  );
}
