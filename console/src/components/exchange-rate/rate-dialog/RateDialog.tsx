import { exchangeRateFormSchema, isLargeRateChange, type ExchangeRate } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatSampleConversion, getCurrencyName } from '../../../formatting/currencies';
import { formatDecimal } from '../../../formatting/decimals';
import { useCallable } from '../../../hooks/useCallable';
import { FormDialog } from '../../ui/dialog/FormDialog';
import { useDialogForm } from '../../ui/dialog/useDialogForm';
import { CheckboxField } from '../../ui/form/CheckboxField';
import { FormField } from '../../ui/form/FormField';

const rateFormSchema = exchangeRateFormSchema.extend({ isChangeConfirmed: z.boolean() });

interface RateDialogProps {
  /** Null adds a currency. */
  rate: ExchangeRate | null;
  onClose: () => void;
}

export function RateDialog({ rate, onClose }: RateDialogProps): ReactElement {
  const { t } = useTranslation('rates');
  const saveExchangeRate = useCallable('saveExchangeRate');

  function needsConfirmation(unitsPerUsd: number): boolean {
    return rate !== null && isLargeRateChange(rate.unitsPerUsd, unitsPerUsd);
  }

  const form = useDialogForm({
    schema: rateFormSchema.refine(
      ({ unitsPerUsd, isChangeConfirmed }) => isChangeConfirmed || !needsConfirmation(unitsPerUsd),
      { path: ['isChangeConfirmed'], error: 'confirmation_required' },
    ),
    initialValues: {
      currency: rate?.currency ?? '',
      unitsPerUsd: rate ? formatDecimal(rate.unitsPerUsd) : '',
      isChangeConfirmed: false,
    },
    successMessage: t('save.succeeded'),
    onSubmit: ({ currency, unitsPerUsd }) => saveExchangeRate({ currency, unitsPerUsd }),
    onClose,
  });
  const typedRate = exchangeRateFormSchema.safeParse(form.values).data;

  return (
    <FormDialog
      form={form}
      title={rate ? getCurrencyName(rate.currency) : t('add')}
      message={t('save.message')}
      confirmLabel={t('save.confirm')}
      onClose={onClose}
    >
      {rate === null && (
        <FormField
          form={form}
          name="currency"
          label={t('save.currency')}
          hint={t('save.currencyHint')}
          isMonospace
        />
      )}
      <FormField
        form={form}
        name="unitsPerUsd"
        label={t('columns.unitsPerUsd')}
        hint={
          typedRate
            ? t('save.sample', { amount: formatSampleConversion(typedRate) })
            : t('save.rateHint')
        }
        inputMode="decimal"
        isMonospace
      />
      {typedRate && needsConfirmation(typedRate.unitsPerUsd) && (
        <CheckboxField
          form={form}
          name="isChangeConfirmed"
          label={t('save.largeChange', {
            previousRate: form.initialValues.unitsPerUsd,
            rate: formatDecimal(typedRate.unitsPerUsd),
          })}
        />
      )}
    </FormDialog>
  );
}
