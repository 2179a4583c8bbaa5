import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../confirmation-sheet/ConfirmationSheet';

interface DiscardGuardProps {
  /** `form.dirty && !form.isSubmitting` lets a submit handler leave the screen. */
  hasUnsavedChanges: boolean;
}

/** Asks before the back button, the back gesture or Android's back action removes the screen. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function handleDiscard(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={handleDiscard}
      onClose={() => setBlockedAction(null)}
    />
  );
}
