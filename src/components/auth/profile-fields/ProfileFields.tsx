import type { UserProfile } from '@phasecrest/domain';
import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../ui/form/FormField';
import { useFieldError } from '../../ui/form/useFieldError';
import { CountryPicker } from '../country-picker/CountryPicker';

export function ProfileFields<Values extends Pick<UserProfile, 'alias' | 'country'>>({
  form,
}: {
  form: FormikProps<Values>;
}): ReactElement {
  const { t } = useTranslation('auth');
  const countryError = useFieldError(form, 'country');

  return (
    <>
      <FormField
        form={form}
        name="alias"
        label={t('fields.alias')}
        hint={t('fields.aliasHint')}
        textContentType="nickname"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <CountryPicker
        countryCode={form.values.country}
        error={countryError}
        onChange={(countryCode) => form.setFieldValue('country', countryCode)}
      />
    </>
  );
}
