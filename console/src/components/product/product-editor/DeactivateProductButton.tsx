import type { ChallengeProduct } from '@phasecrest/domain';
import { EyeOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../../hooks/useCallable';
import { useChallengeTitle } from '../../../hooks/useChallengeTitle';
import { ConfirmationDialog } from '../../ui/dialog/ConfirmationDialog';
import { DialogButton } from '../../ui/dialog/DialogButton';

interface DeactivateProductButtonProps {
  product: ChallengeProduct;
  onDeactivated: () => void;
}

export function DeactivateProductButton({
  product,
  onDeactivated,
}: DeactivateProductButtonProps): ReactElement {
  const { t } = useTranslation('products');
  const getChallengeTitle = useChallengeTitle();
  const deactivateProduct = useCallable('deactivateProduct', onDeactivated);
  return (
    <DialogButton
      variant="destructive"
      icon={EyeOff}
      label={t('deactivate.action')}
      isAvailable={product.active}
    >
      {(closeDialog) => (
        <ConfirmationDialog
          title={t('deactivate.title', { product: getChallengeTitle(product) })}
          message={t('deactivate.message')}
          confirmLabel={t('deactivate.action')}
          successMessage={t('deactivate.succeeded')}
          isDestructive
          onConfirm={() => deactivateProduct({ productId: product.id })}
          onClose={closeDialog}
        />
      )}
    </DialogButton>
  );
}
