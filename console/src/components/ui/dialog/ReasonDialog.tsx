import { reasonSchema } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDialog, type DialogProps } from './FormDialog';
import { useDialogForm } from './useDialogForm';
import { FormField } from '../form/FormField';

const reasonFormSchema = z.object({ reason: reasonSchema });

interface ReasonDialogProps extends DialogProps {
  /** Who reads the reason. */
  audience: 'trader' | 'operators';
  successMessage: string;
  onConfirm: (reason: string) => Promise<unknown>;
}

export function ReasonDialog({
  audience,
  successMessage,
  onConfirm,
  children,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useDialogForm({
    schema: reasonFormSchema,
    initialValues: { reason: '' },
    successMessage,
    onSubmit: ({ reason }) => onConfirm(reason),
    onClose: dialogProps.onClose,
  });
  return (
    <FormDialog {...dialogProps} form={form}>
      {children}
      <FormField
        form={form}
        name="reason"
        label={t('reason.label')}
        hint={t(`reason.hint.${audience}`)}
        rowCount={3}
      />
    </FormDialog>
  );
}
