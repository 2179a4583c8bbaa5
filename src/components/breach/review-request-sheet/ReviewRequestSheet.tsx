import { reviewFormSchema, TICKET_MESSAGE_MAX_LENGTH, type Breach } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallable } from '../../../hooks/useCallable';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showToast } from '../../../stores/toastStore';
import { ActionError } from '../../connection/action-error/ActionError';
import { AppText } from '../../ui/app-text/AppText';
import { BottomSheet } from '../../ui/bottom-sheet/BottomSheet';
import { Button } from '../../ui/button/Button';
import { DiscardGuard } from '../../ui/form/DiscardGuard';
import { FormField } from '../../ui/form/FormField';
import { useZodForm } from '../../ui/form/useZodForm';

interface ReviewRequestSheetProps {
  breach: Breach;
  isVisible: boolean;
  onClose: () => void;
}

/** Keeps the draft while the sheet is closed, and asks before the screen's removal discards it. */
export function ReviewRequestSheet({
  breach,
  isVisible,
  onClose,
}: ReviewRequestSheetProps): ReactElement {
  const { t } = useTranslation('breach', { keyPrefix: 'request' });
  const isOnline = useIsOnline();
  const requestReview = useCallable('requestBreachReview', { onSuccess: handleSent });
  const form = useZodForm({
    schema: reviewFormSchema,
    initialValues: { message: '' },
    onSubmit: ({ message }) =>
      requestReview.execute({ accountId: breach.accountId, breachId: breach.id, message }),
  });

  function handleSent(): void {
    form.resetForm();
    onClose();
    showToast({ tone: 'profit', message: t('sent') });
  }

  const footer = (
    <>
      <ActionError action={requestReview} />
      <Button
        label={t('submit')}
        isLoading={requestReview.isPending}
        disabledReason={isOnline ? null : t('offline')}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <>
      <BottomSheet
        isVisible={isVisible}
        title={t('title')}
        footer={footer}
        isDismissible={!requestReview.isPending}
        onClose={onClose}
      >
        <FormField
          form={form}
          name="message"
          label={t('label')}
          maxCharacterCount={TICKET_MESSAGE_MAX_LENGTH}
          readOnly={requestReview.isPending}
          multiline
        />
        <AppText color="secondary">{t('message')}</AppText>
      </BottomSheet>
      <DiscardGuard hasUnsavedChanges={form.dirty} />
    </>
  );
}
