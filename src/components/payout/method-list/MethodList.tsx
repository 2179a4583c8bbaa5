import { maskDestination, type PayoutMethod } from '@phasecrest/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MethodRow } from './MethodRow';
import { useDeletePayoutMethod } from '../../../hooks/payouts/methodActions';
import { showToast } from '../../../stores/toastStore';
import { ConfirmationSheet } from '../../ui/confirmation-sheet/ConfirmationSheet';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { SettingsSection } from '../../ui/settings/SettingsSection';
import { METHOD_ICONS } from '../methodIcons';

export function MethodList({ methods }: { methods: PayoutMethod[] }): ReactElement {
  const { t } = useTranslation('payout', { keyPrefix: 'methods' });
  const [methodToDelete, setMethodToDelete] = useState<PayoutMethod | null>(null);
  const deleteMethod = useDeletePayoutMethod(() => {
    setMethodToDelete(null);
    showToast({ message: t('deleted') });
  });

  function handleCancel(): void {
    setMethodToDelete(null);
    deleteMethod.clearError();
  }

  return (
    <>
      {methods.length === 0 ? (
        <EmptyState icon={METHOD_ICONS.bank} title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <SettingsSection>
          {methods.map((method) => (
            <MethodRow key={method.id} method={method} onDelete={() => setMethodToDelete(method)} />
          ))}
        </SettingsSection>
      )}
      {methodToDelete && (
        <ConfirmationSheet
          isVisible
          isDestructive
          title={t('deleteTitle')}
          message={t('note')}
          rows={[{ label: methodToDelete.label, value: maskDestination(methodToDelete) }]}
          confirmLabel={t('deleteConfirm')}
          isLoading={deleteMethod.isPending}
          error={deleteMethod.errorMessage}
          onConfirm={() => void deleteMethod.execute(methodToDelete.id)}
          onClose={handleCancel}
        />
      )}
    </>
  );
}
