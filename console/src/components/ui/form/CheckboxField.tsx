import type { FormikProps } from 'formik';
import { useId, type ReactElement } from 'react';

import styles from './FormField.module.css';
import { useFieldError } from './useFieldError';

interface CheckboxFieldProps<Values> {
  form: FormikProps<Values>;
  name: keyof Values & string;
  label: string;
}

export function CheckboxField<Values>({
  form,
  name,
  label,
}: CheckboxFieldProps<Values>): ReactElement {
  const messageId = useId();
  const errorMessage = useFieldError(form, name);
  return (
    <div className={styles.field}>
      <label className={styles.checkbox}>
        <input
          type="checkbox"
          aria-invalid={errorMessage !== undefined}
          aria-describedby={errorMessage && messageId}
          {...form.getFieldProps({ name, type: 'checkbox' })}
        />
        {label}
      </label>
      {errorMessage && (
        <p id={messageId} className={styles.message} role="alert">
          {errorMessage}
        </p>
      )}
    </div>
  );
}
