import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../components/ui/button/Button';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { useCodeSignIn } from '../hooks/auth/authActions';
import { useIsOnline } from '../hooks/useIsOnline';
import { setSignInCode } from '../stores/sessionStore';
import { colors } from '../styles/tokens';

export function RedeemSignInLinkScreen({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const signIn = useCodeSignIn(code);

  // An attempt that was blocked offline runs again on reconnection.
  const startSignIn = useEffectEvent(() => void signIn.execute());
  useEffect(() => startSignIn(), [isOnline]);

  if (signIn.errorMessage === null) {
    return (
      <ScreenContainer>
        <EmptyState icon={Link2} title={t('signInLink.signingIn')}>
          <ActivityIndicator aria-label={t('signInLink.signingIn')} color={colors.accent} />
        </EmptyState>
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer>
      <EmptyState
        icon={Link2Off}
        tone="loss"
        title={t('signInLink.failed')}
        message={signIn.errorMessage}
      />
      {signIn.error?.code !== 'sign_in_link_invalid' && (
        <Button label={t('signInLink.retry')} onPress={signIn.execute} />
      )}
      <Button
        variant="secondary"
        label={t('signInLink.back')}
        onPress={() => setSignInCode(null)}
      />
    </ScreenContainer>
  );
}
