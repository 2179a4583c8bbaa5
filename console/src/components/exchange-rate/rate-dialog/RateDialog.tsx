import { exchangeRateFormSchema, isLargeRateChange, type ExchangeRate } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatSampleConversion, getCurrencyName } from '../../../formatting/currencies';
import { formatDecimal } from '../../../formatting/decimals';
import { useCallable } from '../../../hooks/useCallable';
import { useDocument } from '../../../hooks/useDocument';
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
  const form = useDialogForm({
    schema: rateFormSchema,
    initialValues: {
      currency: rate?.currency ?? '',
      unitsPerUsd: rate ? formatDecimal(rate.unitsPerUsd) : '',
      isChangeConfirmed: false,
    },
    successMessage: t('save.succeeded'),
    onSubmit: (values) => saveExchangeRate(values),
    onClose,
  });
  const typedRate = exchangeRateFormSchema.safeParse(form.values).data;
  // An added currency can also have a stored rate.
  const storedRate = useDocument('exchangeRates', typedRate?.currency ?? null).data ?? rate;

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
      {typedRate &&
        storedRate &&
        isLargeRateChange(storedRate.unitsPerUsd, typedRate.unitsPerUsd) && (
          <CheckboxField
            form={form}
            name="isChangeConfirmed"
            label={t('save.largeChange', {
              previousRate: formatDecimal(storedRate.unitsPerUsd),
              rate: formatDecimal(typedRate.unitsPerUsd),
            })}
          />
        )}
    </FormDialog>
  );
}
