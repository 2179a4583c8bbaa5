import { PASSWORD_MIN_LENGTH, type SignInFormValues } from '@phasecrest/domain';
import type { FormikProps } from 'formik';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormField } from '../../ui/form/FormField';
import { EmailField } from '../email-field/EmailField';

interface EmailPasswordFieldsProps<Values> {
  form: FormikProps<Values>;
  isNewPassword?: boolean;
}

export function EmailPasswordFields<Values extends SignInFormValues>({
  form,
  isNewPassword = false,
}: EmailPasswordFieldsProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  const passwordInput = useRef<TextInput>(null);
  const passwordProps = isNewPassword
    ? ({
        autoComplete: 'new-password',
        hint: t('fields.passwordHint', { minLength: PASSWORD_MIN_LENGTH }),
      } as const)
    : ({
        autoComplete: 'current-password',
        returnKeyType: 'go',
        onSubmitEditing: form.submitForm,
      } as const);

  return (
    <>
      <EmailField
        form={form}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <FormField
        ref={passwordInput}
        form={form}
        name="password"
        label={t('fields.password')}
        isPassword
        {...passwordProps}
      />
    </>
  );
}
