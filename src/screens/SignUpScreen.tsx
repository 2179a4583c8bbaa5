import { signUpFormSchema } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailPasswordFields } from '../components/auth/email-password-fields/EmailPasswordFields';
import { ProfileFields } from '../components/auth/profile-fields/ProfileFields';
import { SignUpConsent } from '../components/auth/sign-up-consent/SignUpConsent';
import { ActionError } from '../components/connection/action-error/ActionError';
import { Button } from '../components/ui/button/Button';
import { DiscardGuard } from '../components/ui/form/DiscardGuard';
import { useScrollToError } from '../components/ui/form/useScrollToError';
import { useZodForm } from '../components/ui/form/useZodForm';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { useSignUp } from '../hooks/auth/authActions';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const signUp = useSignUp();
  const form = useZodForm({
    schema: signUpFormSchema,
    initialValues: { email: '', password: '', alias: '', country: '', isAdultConfirmed: false },
    onSubmit: signUp.execute,
  });
  const scrollViewRef = useScrollToError(form, ['email', 'password', 'alias']);

  return (
    <ScreenContainer scrollViewRef={scrollViewRef}>
      <EmailPasswordFields form={form} isNewPassword />
      <ProfileFields form={form} />
      <SignUpConsent form={form} />
      <ActionError action={signUp} />
      <Button label={t('signUp.submit')} isLoading={signUp.isPending} onPress={form.submitForm} />
      <DiscardGuard hasUnsavedChanges={form.dirty} />
    </ScreenContainer>
  );
}
