import {
  calculateDailyLoss,
  createLossAlertFormSchema,
  formatPlainAmount,
  type TradingAccount,
} from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney, formatShortMoney } from '../../../formatting/money';
import { useCallable } from '../../../hooks/useCallable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showToast } from '../../../stores/toastStore';
import { ActionError } from '../../connection/action-error/ActionError';
import { AppText } from '../../ui/app-text/AppText';
import { BottomSheet } from '../../ui/bottom-sheet/BottomSheet';
import { Button } from '../../ui/button/Button';
import { FormField } from '../../ui/form/FormField';
import { useZodForm } from '../../ui/form/useZodForm';

interface LossAlertSheetProps {
  account: TradingAccount;
  onClose: () => void;
}

/** Is open while it is mounted, so each opening starts from the saved amount. */
export function LossAlertSheet({ account, onClose }: LossAlertSheetProps): ReactElement {
  const { t } = useTranslation('risk', { keyPrefix: 'alert' });
  const isOnline = useIsOnline();
  const { id: accountId, lossAlertCents } = account;
  const { limitCents, usedCents } = calculateDailyLoss(account);
  const setLossAlert = useCallable('setLossAlert', {
    onSuccess: (_response, { amountCents }) => {
      onClose();
      const message =
        amountCents === null ? t('removed') : t('saved', { amount: formatShortMoney(amountCents) });
      showToast({ tone: 'profit', message });
    },
  });
  const form = useZodForm({
    schema: createLossAlertFormSchema(account),
    initialValues: { amount: lossAlertCents === null ? '' : formatPlainAmount(lossAlertCents) },
    onSubmit: (amountCents) => setLossAlert.execute({ accountId, amountCents }),
  });

  const footer = (
    <>
      <ActionError action={setLossAlert} />
      <Button
        label={t('save')}
        isLoading={form.isSubmitting}
        disabledReason={isOnline ? null : t('offline')}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t('title')}
      footer={footer}
      isDismissible={!setLossAlert.isPending}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="amount"
        label={t('label')}
        hint={t('hint', { used: formatMoney(usedCents) })}
        prefix="$"
        placeholder="0.00"
        keyboardType="decimal-pad"
        readOnly={setLossAlert.isPending}
        isFigure
      />
      <AppText color="secondary">{t('message', { limit: formatShortMoney(limitCents) })}</AppText>
      {lossAlertCents !== null && (
        <Button
          variant="text"
          label={t('turnOff')}
          isLoading={setLossAlert.isPending && !form.isSubmitting}
          isDisabled={!isOnline}
          onPress={() => setLossAlert.execute({ accountId, amountCents: null })}
        />
      )}
    </BottomSheet>
  );
}
