import type { FormikProps } from 'formik';
import { useId, type InputHTMLAttributes, type ReactElement } from 'react';

import styles from './FormField.module.css';
import { useFieldError } from './useFieldError';

interface FormFieldProps<Values> extends Pick<
  InputHTMLAttributes<HTMLElement>,
  'type' | 'autoComplete' | 'inputMode' | 'readOnly'
> {
  form: FormikProps<Values>;
  name: keyof Values & string;
  label: string;
  hint?: string;
  /** Makes the field a text area of this height. */
  rowCount?: number;
  isMonospace?: boolean;
}

export function FormField<Values>({
  form,
  name,
  label,
  hint,
  rowCount,
  isMonospace = false,
  ...attributes
}: FormFieldProps<Values>): ReactElement {
  const inputId = useId();
  const messageId = useId();
  const errorMessage = useFieldError(form, name);
  const message = errorMessage ?? hint;
  const inputProps = {
    autoComplete: 'off',
    ...attributes,
    ...form.getFieldProps(name),
    id: inputId,
    className: styles.input,
    'data-monospace': isMonospace,
    'aria-invalid': errorMessage !== undefined,
    'aria-describedby': message && messageId,
  };

  return (
    <div className={styles.field}>
      <label className={styles.label} htmlFor={inputId}>
        {label}
      </label>
      {rowCount === undefined ? (
        <input {...inputProps} />
      ) : (
        <textarea {...inputProps} rows={rowCount} />
      )}
      {message && (
        <p id={messageId} className={styles.message} role={errorMessage && 'alert'}>
          {message}
        </p>
      )}
    </div>
  );
}
