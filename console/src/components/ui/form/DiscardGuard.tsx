import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router-dom';
import { z } from 'zod';

import { useForm } from '../../../hooks/useForm';
import { FormDialog } from '../dialog/FormDialog';

/** The `state` of a navigation that follows a successful save, which needs no question. */
export const SAVED_NAVIGATION_STATE = { isSaved: true };

/** Asks before a navigation or reload drops typed text. The router allows one guard per page. */
export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const blocker = useBlocker(
    ({ currentLocation, nextLocation, historyAction }) =>
      hasUnsavedChanges &&
      nextLocation.pathname !== currentLocation.pathname &&
      (historyAction === 'POP' || !nextLocation.state?.isSaved),
  );
  const form = useForm({
    schema: z.object({}),
    initialValues: {},
    onSubmit: () => blocker.proceed?.(),
  });
  useBeforeUnload((event) => {
    if (hasUnsavedChanges) event.preventDefault();
  });

  if (blocker.state !== 'blocked') return null;
  return (
    <FormDialog
      form={form}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onClose={blocker.reset}
    />
  );
}
