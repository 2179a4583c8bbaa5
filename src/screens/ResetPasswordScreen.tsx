import type { ReactElement } from 'react';

import { MailRequestForm } from '../components/auth/mail-request-form/MailRequestForm';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import type { ScreenProps } from '../navigation/routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  return (
    <ScreenContainer>
      <MailRequestForm kind="passwordReset" initialEmail={route.params.email} />
    </ScreenContainer>
  );
}
