import type { ReactElement } from 'react';
import { z } from 'zod';

import { FormDialog, type DialogProps } from './FormDialog';
import { useDialogForm } from './useDialogForm';

interface ConfirmationDialogProps extends DialogProps {
  successMessage: string;
  onConfirm: () => unknown;
}

export function ConfirmationDialog({
  successMessage,
  onConfirm,
  ...dialogProps
}: ConfirmationDialogProps): ReactElement {
  const form = useDialogForm({
    schema: z.object({}),
    initialValues: {},
    successMessage,
    onSubmit: () => onConfirm(),
    onClose: dialogProps.onClose,
  });
  return <FormDialog {...dialogProps} form={form} />;
}
