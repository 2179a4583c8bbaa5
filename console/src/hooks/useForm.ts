import { getRequestErrorCode, type RequestErrorCode } from '@phasecrest/domain';
import { useFormik, type FormikHelpers, type FormikProps, type FormikValues } from 'formik';
import { useState } from 'react';
import { z } from 'zod';

export interface FormOptions<Values, ParsedValues> {
  /** Its messages are keys of the `validation` namespace. */
  schema: z.ZodType<ParsedValues>;
  initialValues: Values;
  onSubmit: (parsedValues: ParsedValues, helpers: FormikHelpers<Values>) => unknown;
}

export interface Form<Values> extends FormikProps<Values> {
  /** Why the latest `onSubmit` rejected. The form keeps its values. */
  submitErrorCode: RequestErrorCode | null;
}

function getFieldErrors(schema: z.ZodType, values: unknown): Record<string, string | undefined> {
  const { error } = schema.safeParse(values);
  const messagesByField: Record<string, string[]> = error ? z.flattenError(error).fieldErrors : {};
  return Object.fromEntries(
    Object.entries(messagesByField).map(([field, messages]) => [field, messages[0]]),
  );
}

/** A Formik form with flat values, validated by a zod schema. */
export function useForm<Values extends FormikValues, ParsedValues>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, ParsedValues>): Form<Values> {
  const [submitErrorCode, setSubmitErrorCode] = useState<RequestErrorCode | null>(null);
  const formik = useFormik({
    initialValues,
    validate: (values) => getFieldErrors(schema, values),
    onSubmit: async (values, helpers) => {
      setSubmitErrorCode(null);
      try {
        await onSubmit(schema.parse(values), helpers);
      } catch (error) {
        setSubmitErrorCode(getRequestErrorCode(error));
      }
    },
  });
  return { ...formik, submitErrorCode };
}
