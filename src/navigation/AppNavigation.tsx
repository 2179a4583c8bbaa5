import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NAVIGATION_THEME } from './navigationTheme';
import { RootNavigator } from './RootNavigator';
import { QueryProvider } from '../context/QueryProvider';
import { useSignInCode } from '../hooks/auth/useSignInCode';
import { RedeemSignInLinkScreen } from '../screens/RedeemSignInLinkScreen';
import { useSessionStore } from '../stores/sessionStore';

/** `userId` is null before sign-in is complete; those screens are neither saved nor restored. */
function saveNavigationState(userId: string | null, state: NavigationState | undefined): void {
  if (userId !== null) useSessionStore.setState({ lastNavigation: { userId, state } });
}

function getSavedNavigationState(userId: string | null): NavigationState | undefined {
  const { lastNavigation } = useSessionStore.getState();
  return lastNavigation?.userId === userId ? lastNavigation.state : undefined;
}

export function AppNavigation(): ReactElement {
  const status = useSessionStore((session) => session.status);
  const sessionUserId = useSessionStore((session) => session.user?.id ?? null);
  const userId = status === 'signed_in' ? sessionUserId : null;
  const signInCode = useSignInCode();

  if (signInCode !== null) return <RedeemSignInLinkScreen key={signInCode} code={signInCode} />;

  return (
    // The key discards every screen, listener and cached query of the previous session.
    <QueryProvider key={`${status}/${sessionUserId}`}>
      <NavigationContainer
        theme={NAVIGATION_THEME}
        initialState={getSavedNavigationState(userId)}
        onStateChange={(state) => saveNavigationState(userId, state)}
      >
        <RootNavigator status={status} />
      </NavigationContainer>
    </QueryProvider>
  );
}
