import { signInFormSchema, type RequestErrorCode } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '../../../hooks/useForm';
import { useSignIn } from '../../../hooks/useSignIn';
import { Button } from '../../ui/button/Button';
import { FormField } from '../../ui/form/FormField';
import { Stack } from '../../ui/layout/Layout';
import { ErrorNotice } from '../../ui/notice/ErrorNotice';
import { CenteredPanel } from '../centered-panel/CenteredPanel';

interface SignInPanelProps {
  /** Why the previous session ended. */
  sessionErrorCode: RequestErrorCode | null;
}

export function SignInPanel({ sessionErrorCode }: SignInPanelProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm({
    schema: signInFormSchema,
    initialValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  return (
    <CenteredPanel title={t('signIn.title')} description={t('signIn.description')}>
      <form noValidate onSubmit={form.handleSubmit}>
        <Stack>
          <FormField
            form={form}
            name="email"
            type="email"
            autoComplete="username"
            label={t('signIn.email')}
          />
          <FormField
            form={form}
            name="password"
            type="password"
            autoComplete="current-password"
            label={t('signIn.password')}
            hint={t('signIn.passwordHint')}
          />
          {!form.isSubmitting && <ErrorNotice code={form.submitErrorCode ?? sessionErrorCode} />}
          <Button type="submit" label={t('signIn.submit')} isLoading={form.isSubmitting} />
        </Stack>
      </form>
    </CenteredPanel>
  );
}
