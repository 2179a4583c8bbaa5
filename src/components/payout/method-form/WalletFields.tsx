import { CRYPTO_NETWORKS, type PayoutMethodFormValues } from '@phasecrest/domain';
import * as Clipboard from 'expo-clipboard';
import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../../../hooks/useAction';
import { showToast } from '../../../stores/toastStore';
import { Chip } from '../../ui/chip/Chip';
import { ChipGroup } from '../../ui/chip/ChipGroup';
import { FieldLayout } from '../../ui/field-layout/FieldLayout';
import { FormField } from '../../ui/form/FormField';

const NETWORK_OPTIONS = CRYPTO_NETWORKS.map((network) => ({ value: network, label: network }));

export function WalletFields({
  form,
}: {
  form: FormikProps<PayoutMethodFormValues>;
}): ReactElement {
  const { t } = useTranslation('payout');
  const pasteAddress = useAction(() => Clipboard.getStringAsync(), {
    isAllowedOffline: true,
    onSuccess: handlePaste,
  });

  function handlePaste(text: string): void {
    const walletAddress = text.trim();
    // iOS also returns an empty string if the user denies clipboard access.
    if (walletAddress === '') {
      showToast({ tone: 'warning', message: t('form.nothingToPaste') });
      return;
    }
    // A pasted address is complete, so its error is shown without waiting for a blur.
    void form.setFieldTouched('walletAddress', true, false);
    void form.setFieldValue('walletAddress', walletAddress);
  }

  return (
    <>
      <FieldLayout label={t('destination.network')}>
        <ChipGroup
          label={t('destination.network')}
          options={NETWORK_OPTIONS}
          value={form.values.network}
          onChange={(network) => void form.setFieldValue('network', network)}
        />
      </FieldLayout>
      <FormField
        form={form}
        name="walletAddress"
        label={t('destination.walletAddress')}
        hint={t(`form.walletHint.${form.values.network}`)}
        accessory={<Chip label={t('form.paste')} onPress={() => void pasteAddress.execute()} />}
        isFigure
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
    </>
  );
}
