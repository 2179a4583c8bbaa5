import type { EmailFormValues } from '@phasecrest/domain';
import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { FormField } from '../../ui/form/FormField';

interface EmailFieldProps<Values> extends Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
  form: FormikProps<Values>;
}

export function EmailField<Values extends EmailFormValues>(
  props: EmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormField
      name="email"
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
