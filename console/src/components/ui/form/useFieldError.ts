import type { FormikProps } from 'formik';
import { useTranslation } from 'react-i18next';

/** Returns the field's translated error once it should be visible. */
export function useFieldError<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): string | undefined {
  const { t } = useTranslation('validation');
  const { error, touched, value, initialValue } = form.getFieldMeta(name);
  // Passing through a field shows no error, which would move the button that is being clicked.
  const isErrorVisible = form.submitCount > 0 || (touched && value !== initialValue);
  return isErrorVisible && error ? t(error, { defaultValue: t('invalid') }) : undefined;
}
