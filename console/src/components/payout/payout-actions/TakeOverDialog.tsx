import { reasonSchema, type Payout } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { usePayoutAssignment } from '../../../hooks/payoutQueries';
import { useCallable } from '../../../hooks/useCallable';
import { FormDialog, type DialogProps } from '../../ui/dialog/FormDialog';
import { useDialogForm } from '../../ui/dialog/useDialogForm';
import { CheckboxField } from '../../ui/form/CheckboxField';
import { FormField } from '../../ui/form/FormField';

const takeoverFormSchema = z.object({
  reason: reasonSchema,
  isTransferChecked: z.literal(true, 'confirmation_required'),
});

interface TakeOverDialogProps extends Pick<DialogProps, 'rows' | 'onClose'> {
  payout: Payout;
}

export function TakeOverDialog({ payout, rows, onClose }: TakeOverDialogProps): ReactElement {
  const { t } = useTranslation(['payouts', 'common']);
  const takeOverPayout = useCallable('takeOverPayout');
  // Keeps the assignment that the operator checks, so that the server refuses after another takeover.
  const [initialPayout] = useState(payout);
  const assignmentEntry = usePayoutAssignment(initialPayout).entryQuery.data;
  const form = useDialogForm({
    schema: takeoverFormSchema,
    initialValues: { reason: '', isTransferChecked: false },
    successMessage: t('takeOver.succeeded'),
    onSubmit: (values) =>
      takeOverPayout({
        payoutId: payout.id,
        expectedAssignmentEntryId: initialPayout.assignmentEntryId,
        ...values,
      }),
    onClose,
  });

  return (
    <FormDialog
      form={form}
      title={t('takeOver.title')}
      message={t('takeOver.message', {
        assignee: assignmentEntry?.operatorEmail ?? t('assignee.unknown.name'),
      })}
      rows={rows}
      confirmLabel={t('takeOver.confirm')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="reason"
        label={t('common:reason.label')}
        hint={t('common:reason.hint.operators')}
        rowCount={2}
      />
      <CheckboxField form={form} name="isTransferChecked" label={t('takeOver.transferChecked')} />
    </FormDialog>
  );
}
