import {
  getIn,
  setIn,
  useFormik,
  type FormikErrors,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
} from 'formik';
import type { ZodType } from 'zod';

interface ZodFormOptions<Values, ParsedValues> {
  /** Its messages are keys of the `validation` namespace. */
  schema: ZodType<ParsedValues>;
  initialValues: Values;
  /** Receives the schema's output, so trimming and other transforms are already applied. */
  onSubmit: (parsedValues: ParsedValues, helpers: FormikHelpers<Values>) => unknown;
}

/** Keeps the first issue of each field. */
function collectErrors<Values>(schema: ZodType, values: Values): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const path = issue.path.join('.');
    if (getIn(errors, path) === undefined) errors = setIn(errors, path, issue.message);
  }
  return errors;
}

export function useZodForm<Values extends FormikValues, ParsedValues>({
  schema,
  initialValues,
  onSubmit,
}: ZodFormOptions<Values, ParsedValues>): FormikProps<Values> {
  return useFormik({
    initialValues,
    validate: (values) => collectErrors(schema, values),
    // Formik resets `isSubmitting` only after a handler that returns a promise.
    onSubmit: async (values, helpers) => onSubmit(schema.parse(values), helpers),
  });
}
