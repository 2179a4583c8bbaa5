import { signInFormSchema } from '@phasecrest/domain';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailPasswordFields } from '../components/auth/email-password-fields/EmailPasswordFields';
import { WelcomeHero } from '../components/auth/welcome-hero/WelcomeHero';
import { ActionError } from '../components/connection/action-error/ActionError';
import { Button } from '../components/ui/button/Button';
import { ButtonRow } from '../components/ui/button/ButtonRow';
import { useZodForm } from '../components/ui/form/useZodForm';
import { Notice } from '../components/ui/notice/Notice';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { usePasswordSignIn } from '../hooks/auth/authActions';
import type { ScreenProps } from '../navigation/routes';
import { useSessionStore } from '../stores/sessionStore';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'errors']);
  const isSessionExpired = useSessionStore((session) => session.isExpired);
  const signIn = usePasswordSignIn();
  const form = useZodForm({
    schema: signInFormSchema,
    initialValues: { email: '', password: '' },
    onSubmit: signIn.execute,
  });
  const { email } = form.values;

  return (
    <ScreenContainer>
      <WelcomeHero />
      {isSessionExpired && <Notice message={t('errors:unauthenticated')} />}
      <EmailPasswordFields form={form} />
      <ActionError action={signIn} />
      <Button label={t('signIn.submit')} isLoading={signIn.isPending} onPress={form.submitForm} />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('signIn.requestLink')}
        onPress={() => navigation.navigate('RequestSignInLink', { email })}
      />
      <ButtonRow>
        <Button
          variant="text"
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email })}
        />
        <Button
          variant="text"
          label={t('signIn.signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </ButtonRow>
    </ScreenContainer>
  );
}
