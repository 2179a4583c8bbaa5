import { profileFormSchema } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '../components/auth/profile-fields/ProfileFields';
import { SignUpConsent } from '../components/auth/sign-up-consent/SignUpConsent';
import { ActionError } from '../components/connection/action-error/ActionError';
import { AppText } from '../components/ui/app-text/AppText';
import { Button } from '../components/ui/button/Button';
import { useZodForm } from '../components/ui/form/useZodForm';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { useResumeSignUp } from '../hooks/auth/authActions';
import { useSignOut } from '../hooks/useSignOut';
import { useSessionStore } from '../stores/sessionStore';

export function ResumeSignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const email = useSessionStore((session) => session.user?.email);
  const profileDraft = useSessionStore((session) => session.profileDraft);
  const resumeSignUp = useResumeSignUp();
  const signOut = useSignOut();
  const form = useZodForm({
    schema: profileFormSchema,
    initialValues: profileDraft ?? { alias: '', country: '', isAdultConfirmed: false },
    onSubmit: resumeSignUp.execute,
  });

  return (
    <ScreenContainer>
      <AppText color="secondary">{t('resumeSignUp.introduction', { email })}</AppText>
      <ProfileFields form={form} />
      <SignUpConsent form={form} />
      <ActionError action={resumeSignUp} />
      <Button
        label={t('resumeSignUp.submit')}
        isLoading={resumeSignUp.isPending}
        onPress={form.submitForm}
      />
      <Button
        variant="text"
        label={t('switchAccount')}
        isLoading={signOut.isPending}
        onPress={signOut.execute}
      />
    </ScreenContainer>
  );
}
