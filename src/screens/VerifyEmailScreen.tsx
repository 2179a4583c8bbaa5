import type { EpochMs } from '@phasecrest/domain';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResendButton } from '../components/auth/resend-button/ResendButton';
import { ActionError } from '../components/connection/action-error/ActionError';
import { Button } from '../components/ui/button/Button';
import { EmptyState } from '../components/ui/empty-state/EmptyState';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { useSendVerificationMail } from '../hooks/auth/authActions';
import { useEmailVerification } from '../hooks/auth/useEmailVerification';
import { useSignOut } from '../hooks/useSignOut';
import type { ScreenProps } from '../navigation/routes';
import { getCurrentTime } from '../stores/clockStore';
import { useSessionStore } from '../stores/sessionStore';
import { showToast } from '../stores/toastStore';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const email = useSessionStore((session) => session.user?.email);
  const [lastSentAt, setLastSentAt] = useState<EpochMs | null>(null);
  const verification = useEmailVerification();
  const signOut = useSignOut();
  const resend = useSendVerificationMail(() => {
    setLastSentAt(getCurrentTime());
    showToast({ message: t('verifyEmail.resent') });
  });

  return (
    <ScreenContainer>
      <EmptyState
        icon={MailOpen}
        title={t('verifyEmail.title')}
        message={t('verifyEmail.message', { email })}
      />
      <ActionError action={resend.error === null ? verification : resend} />
      <Button
        label={t('verifyEmail.confirm')}
        isLoading={verification.isPending}
        onPress={verification.execute}
      />
      <ResendButton lastSentAt={lastSentAt} isLoading={resend.isPending} onPress={resend.execute} />
      <Button
        variant="text"
        label={t('switchAccount')}
        isLoading={signOut.isPending}
        onPress={signOut.execute}
      />
      <Button
        variant="text"
        label={t('common:screens.DeleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ScreenContainer>
  );
}
