import { formatPlainAmount, MIN_PAYOUT_CENTS } from '@phasecrest/domain';
import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatShortMoney } from '../../../formatting/money';
import { useLocalEstimate } from '../../../hooks/payouts/useLocalEstimate';
import { Chip } from '../../ui/chip/Chip';
import { FormField } from '../../ui/form/FormField';

interface AmountFieldProps {
  form: FormikProps<{ amount: string }>;
  /** Null while the typed amount is invalid. */
  amountCents: number | null;
  eligibleCents: number;
}

export function AmountField({ form, amountCents, eligibleCents }: AmountFieldProps): ReactElement {
  const { t } = useTranslation(['payout', 'validation']);
  const localEstimate = useLocalEstimate(amountCents);
  // Unlike an incomplete amount, an excess is reported while the trader is still typing.
  const isExcessive = form.errors.amount === 'amount_exceeds_eligible';

  return (
    <FormField
      form={form}
      name="amount"
      label={t('request.amount')}
      hint={localEstimate ?? t('request.minimum', { amount: formatShortMoney(MIN_PAYOUT_CENTS) })}
      error={isExcessive ? t('validation:amount_exceeds_eligible') : null}
      prefix="$"
      placeholder="0.00"
      keyboardType="decimal-pad"
      isFigure
      accessory={
        <Chip
          label={t('request.max')}
          onPress={() => void form.setFieldValue('amount', formatPlainAmount(eligibleCents))}
        />
      }
    />
  );
}
