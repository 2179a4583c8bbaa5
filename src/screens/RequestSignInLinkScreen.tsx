import type { ReactElement } from 'react';

import { MailRequestForm } from '../components/auth/mail-request-form/MailRequestForm';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import type { ScreenProps } from '../navigation/routes';

export function RequestSignInLinkScreen({ route }: ScreenProps<'RequestSignInLink'>): ReactElement {
  return (
    <ScreenContainer>
      <MailRequestForm kind="signInLink" initialEmail={route.params.email} />
    </ScreenContainer>
  );
}
