import {
  DELETION_CONFIRMATION,
  deletionFormSchema,
  findOpenPayoutId,
  type TradingAccount,
} from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestDeletion } from '../../../hooks/settings/useRequestDeletion';
import { showToast } from '../../../stores/toastStore';
import { ActionError } from '../../connection/action-error/ActionError';
import { AppText } from '../../ui/app-text/AppText';
import { Button } from '../../ui/button/Button';
import { Card } from '../../ui/card/Card';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { FormField } from '../../ui/form/FormField';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/notice/Notice';
import { ForfeitureCard } from '../forfeiture-card/ForfeitureCard';

export function DeletionForm({ accounts }: { accounts: TradingAccount[] }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const navigation = useNavigation();
  const requestDeletion = useRequestDeletion(() =>
    showToast({ title: t('done.title'), message: t('done.message') }),
  );
  const form = useZodForm({
    schema: deletionFormSchema,
    initialValues: { confirmation: '' },
    onSubmit: requestDeletion.execute,
  });

  const payoutId = findOpenPayoutId(accounts);
  if (payoutId !== null) {
    return (
      <EmptyState
        icon={Wallet}
        tone="warning"
        title={t('blocked.title')}
        message={t('blocked.message')}
        action={{
          label: t('blocked.action'),
          onPress: () => navigation.navigate('PayoutDetail', { payoutId }),
        }}
      />
    );
  }

  return (
    <>
      <Notice tone="warning" title={t('warning.title')} message={t('warning.message')} />
      <ForfeitureCard accounts={accounts} />
      <Card title={t('data.title')}>
        <AppText color="secondary">{t('data.erased')}</AppText>
        <AppText color="secondary">{t('data.kept')}</AppText>
      </Card>
      <FormField
        form={form}
        name="confirmation"
        label={t('confirmation', { word: DELETION_CONFIRMATION })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ActionError action={requestDeletion} />
      <Button
        variant="destructive"
        label={t('submit')}
        isLoading={requestDeletion.isPending}
        onPress={form.submitForm}
      />
    </>
  );
}
