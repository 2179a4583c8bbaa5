import {
  createMethodFormValues,
  payoutMethodFormSchema,
  type PayoutMethod,
} from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BankFields } from './BankFields';
import { WalletFields } from './WalletFields';
import { useSavePayoutMethod } from '../../../hooks/payouts/methodActions';
import { showToast } from '../../../stores/toastStore';
import { ActionError } from '../../connection/action-error/ActionError';
import { ConnectionBanner } from '../../connection/connection-banner/ConnectionBanner';
import { Button } from '../../ui/button/Button';
import { DiscardGuard } from '../../ui/form/DiscardGuard';
import { FormField } from '../../ui/form/FormField';
import { useScrollToError } from '../../ui/form/useScrollToError';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/notice/Notice';
import { ScreenContainer } from '../../ui/screen-container/ScreenContainer';
import { SegmentedControl } from '../../ui/segmented-control/SegmentedControl';

interface MethodFormProps {
  methods: PayoutMethod[];
  /** Undefined for a new method. */
  editedMethod?: PayoutMethod;
}

export function MethodForm({ methods, editedMethod }: MethodFormProps): ReactElement {
  const { t } = useTranslation('payout');
  const navigation = useNavigation();
  const saveMethod = useSavePayoutMethod(methods, editedMethod, () => {
    showToast({ message: t('form.saved') });
    // The trader may have left the form during a slow save.
    if (navigation.isFocused()) navigation.goBack();
  });
  const form = useZodForm({
    schema: payoutMethodFormSchema,
    initialValues: createMethodFormValues(editedMethod),
    onSubmit: saveMethod.execute,
  });
  const scrollViewRef = useScrollToError(form, ['label', 'accountHolder', 'bankName']);
  const { kind } = form.values;

  function handleSave(): void {
    Keyboard.dismiss();
    void form.submitForm();
  }

  const footer = (
    <>
      <ActionError action={saveMethod} />
      <Button label={t('form.save')} isLoading={saveMethod.isPending} onPress={handleSave} />
    </>
  );

  return (
    <ScreenContainer banner={<ConnectionBanner />} footer={footer} scrollViewRef={scrollViewRef}>
      <SegmentedControl
        label={t('form.kind')}
        options={[
          { value: 'bank', label: t('form.bank') },
          { value: 'crypto', label: t('form.crypto') },
        ]}
        value={kind}
        onChange={(selectedKind) => void form.setFieldValue('kind', selectedKind)}
      />
      <FormField
        form={form}
        name="label"
        label={t('form.label')}
        placeholder={t(`form.labelPlaceholder.${kind}`)}
      />
      {kind === 'bank' ? <BankFields form={form} /> : <WalletFields form={form} />}
      {editedMethod && <Notice message={t('methods.note')} />}
      <DiscardGuard hasUnsavedChanges={form.dirty && !form.isSubmitting} />
    </ScreenContainer>
  );
}
