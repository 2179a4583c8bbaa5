import { reasonSchema, type Payout, type TradingAccount } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCallable } from '../../../hooks/useCallable';
import { FormDialog, type DialogProps } from '../../ui/dialog/FormDialog';
import { useDialogForm } from '../../ui/dialog/useDialogForm';
import { CheckboxField } from '../../ui/form/CheckboxField';
import { FormField } from '../../ui/form/FormField';
import { Notice } from '../../ui/notice/Notice';

const requestedFormSchema = z.object({ reason: reasonSchema, isTransferUnsent: z.boolean() });
const approvedFormSchema = requestedFormSchema.refine(({ isTransferUnsent }) => isTransferUnsent, {
  path: ['isTransferUnsent'],
  error: 'confirmation_required',
});

interface RejectPayoutDialogProps extends Pick<DialogProps, 'rows' | 'onClose'> {
  payout: Payout;
  account: TradingAccount;
}

export function RejectPayoutDialog({
  payout,
  account,
  rows,
  onClose,
}: RejectPayoutDialogProps): ReactElement {
  const { t } = useTranslation(['payouts', 'common']);
  const rejectPayout = useCallable('rejectPayout');
  const isApproved = payout.status === 'approved';
  const form = useDialogForm({
    schema: isApproved ? approvedFormSchema : requestedFormSchema,
    initialValues: { reason: '', isTransferUnsent: false },
    successMessage: t('reject.succeeded'),
    onSubmit: (values) => rejectPayout({ payoutId: payout.id, ...values }),
    onClose,
  });

  return (
    <FormDialog
      form={form}
      title={t('reject.title')}
      message={t('reject.message')}
      rows={rows}
      confirmLabel={t('reject.confirm')}
      isDestructive
      onClose={onClose}
    >
      {(account.status === 'failed' || account.status === 'suspended') && (
        <Notice tone="warning" message={t(`reject.accountWarning.${account.status}`)} />
      )}
      <FormField
        form={form}
        name="reason"
        label={t('common:reason.label')}
        hint={t('common:reason.hint.trader')}
        rowCount={3}
      />
      {isApproved && (
        <CheckboxField form={form} name="isTransferUnsent" label={t('reject.transferUnsent')} />
      )}
    </FormDialog>
  );
}
