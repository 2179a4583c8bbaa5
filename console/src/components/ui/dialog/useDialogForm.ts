import type { FormikValues } from 'formik';
import { toast } from 'sonner';

import { useForm, type Form, type FormOptions } from '../../../hooks/useForm';

interface DialogFormOptions<Values, ParsedValues> extends FormOptions<Values, ParsedValues> {
  successMessage: string;
  onClose: () => void;
}

/** A form that reports success and closes its dialog. If `onSubmit` rejects, the dialog stays open. */
export function useDialogForm<Values extends FormikValues, ParsedValues>({
  successMessage,
  onSubmit,
  onClose,
  ...formOptions
}: DialogFormOptions<Values, ParsedValues>): Form<Values> {
  return useForm({
    ...formOptions,
    onSubmit: async (parsedValues, helpers) => {
      await onSubmit(parsedValues, helpers);
      toast.success(successMessage);
      onClose();
    },
  });
}
