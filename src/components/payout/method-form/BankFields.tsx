import type { PayoutMethodFormValues } from '@phasecrest/domain';
import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../ui/form/FormField';
import { SegmentedControl } from '../../ui/segmented-control/SegmentedControl';

const IDENTIFIER_INPUT_PROPS = {
  isFigure: true,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
} as const;

export function BankFields({ form }: { form: FormikProps<PayoutMethodFormValues> }): ReactElement {
  const { t } = useTranslation('payout');
  const hasIban = form.values.identifierType === 'iban';
  const identifierName = hasIban ? 'iban' : 'accountNumber';

  return (
    <>
      <FormField
        form={form}
        name="accountHolder"
        label={t('destination.accountHolder')}
        hint={t('form.accountHolderHint')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormField
        form={form}
        name="bankName"
        label={t('destination.bankName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SegmentedControl
        label={t('form.identifierType')}
        options={[
          { value: 'iban', label: t('form.withIban') },
          { value: 'account_number', label: t('form.withoutIban') },
        ]}
        value={form.values.identifierType}
        onChange={(identifierType) => void form.setFieldValue('identifierType', identifierType)}
      />
      <FormField
        {...IDENTIFIER_INPUT_PROPS}
        form={form}
        name={identifierName}
        label={t(`destination.${identifierName}`)}
      />
      <FormField
        {...IDENTIFIER_INPUT_PROPS}
        form={form}
        name="swift"
        label={t(hasIban ? 'form.optionalSwift' : 'destination.swift')}
        hint={t('form.swiftHint')}
      />
    </>
  );
}
