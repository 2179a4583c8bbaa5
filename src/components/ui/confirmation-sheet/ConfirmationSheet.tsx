import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '../../../styles/haptics';
import { AppText } from '../app-text/AppText';
import { BottomSheet } from '../bottom-sheet/BottomSheet';
import { Button } from '../button/Button';
import type { LabeledValueProps } from '../labeled-value/LabeledValue';
import { LabeledValueCard } from '../labeled-value/LabeledValueCard';
import { Notice } from '../notice/Notice';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  rows?: readonly LabeledValueProps[];
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet cannot be dismissed while it is true. */
  isLoading?: boolean;
  /** Why the last attempt failed. The confirm button retries. */
  error?: string | null;
  disabledReason?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  isVisible,
  title,
  message,
  rows = [],
  children,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  disabledReason,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation('ui');

  useEffect(() => {
    if (error) playHaptic('error');
  }, [error]);

  const footer = (
    <>
      {error ? <Notice tone="loss" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        disabledReason={disabledReason}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="text"
        isDisabled={isLoading}
        onPress={onClose}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      footer={footer}
      isDismissible={!isLoading}
      onClose={onClose}
    >
      {message ? <AppText color="secondary">{message}</AppText> : null}
      <LabeledValueCard rows={rows} />
      {children}
    </BottomSheet>
  );
}
