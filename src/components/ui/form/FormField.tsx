import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';

import { useFieldError } from './useFieldError';
import { TextField, type TextFieldProps } from '../text-field/TextField';

interface FormFieldProps<Values> extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> {
  form: FormikProps<Values>;
  name: keyof Values & string;
}

/** A validation error takes precedence over the `error` prop, which suits a server's refusal. */
export function FormField<Values>({
  form,
  name,
  error,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const validationError = useFieldError(form, name);
  return (
    <TextField
      {...fieldProps}
      value={form.getFieldMeta<string>(name).value}
      error={validationError ?? error}
      onChangeText={(text) => form.setFieldValue(name, text)}
      onBlur={() => form.setFieldTouched(name)}
    />
  );
}
