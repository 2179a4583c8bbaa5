import { transferReferenceSchema } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCallable } from '../../../hooks/useCallable';
import { FormDialog, type DialogProps } from '../../ui/dialog/FormDialog';
import { useDialogForm } from '../../ui/dialog/useDialogForm';
import { FormField } from '../../ui/form/FormField';

const referenceFormSchema = z.object({ transferReference: transferReferenceSchema });

interface MarkPaidDialogProps extends Pick<DialogProps, 'rows' | 'onClose'> {
  payoutId: string;
}

export function MarkPaidDialog({ payoutId, rows, onClose }: MarkPaidDialogProps): ReactElement {
  const { t } = useTranslation('payouts');
  const markPayoutPaid = useCallable('markPayoutPaid');
  const form = useDialogForm({
    schema: referenceFormSchema,
    initialValues: { transferReference: '' },
    successMessage: t('markPaid.succeeded'),
    onSubmit: ({ transferReference }) => markPayoutPaid({ payoutId, transferReference }),
    onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t('markPaid.title')}
      message={t('markPaid.message')}
      rows={rows}
      confirmLabel={t('markPaid.action')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="transferReference"
        label={t('request.transferReference')}
        hint={t('markPaid.hint')}
        isMonospace
      />
    </FormDialog>
  );
}
