import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

/** Returns the field's translated error once the user has left the field or submitted the form. */
export function useFieldError<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): string | undefined {
  const { t } = useTranslation(['validation', 'ui']);
  const { error, touched } = form.getFieldMeta(name);
  return touched && error ? t(error, { defaultValue: t('ui:field.invalid') }) : undefined;
}
