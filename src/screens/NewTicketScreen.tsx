import {
  TICKET_MESSAGE_MAX_LENGTH,
  TICKET_SUBJECT_MAX_LENGTH,
  ticketFormSchema,
} from '@phasecrest/domain';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ConnectionBanner } from '../components/connection/connection-banner/ConnectionBanner';
import { ScreenshotField } from '../components/support/screenshot-field/ScreenshotField';
import { Button } from '../components/ui/button/Button';
import { DiscardGuard } from '../components/ui/form/DiscardGuard';
import { FormField } from '../components/ui/form/FormField';
import { useZodForm } from '../components/ui/form/useZodForm';
import { Notice } from '../components/ui/notice/Notice';
import { ScreenContainer } from '../components/ui/screen-container/ScreenContainer';
import { useCreateTicket } from '../hooks/support/ticketActions';
import { useScreenshotSelection } from '../hooks/support/useScreenshotSelection';
import { useIsOnline } from '../hooks/useIsOnline';
import type { ScreenProps } from '../navigation/routes';
import { showToast } from '../stores/toastStore';

export function NewTicketScreen({ navigation }: ScreenProps<'NewTicket'>): ReactElement {
  const { t } = useTranslation('support', { keyPrefix: 'form' });
  const isOnline = useIsOnline();
  const messageInput = useRef<TextInput>(null);
  const screenshot = useScreenshotSelection();
  const createTicket = useCreateTicket((ticketId) => {
    showToast({ message: t('sent') });
    navigation.replace('Ticket', { ticketId });
  });
  const form = useZodForm({
    schema: ticketFormSchema,
    initialValues: { subject: '', message: '' },
    onSubmit: (values) => createTicket.execute({ ...values, jpegBase64: screenshot.jpegBase64 }),
  });
  const errorMessage =
    createTicket.error?.code === 'rate_limited' ? t('rateLimited') : createTicket.errorMessage;

  const footer = (
    <>
      {errorMessage !== null && <Notice tone="loss" message={errorMessage} />}
      <Button
        label={t('submit')}
        isLoading={createTicket.isPending}
        isDisabled={screenshot.isPending}
        disabledReason={isOnline ? null : t('offline')}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScreenContainer banner={<ConnectionBanner />} footer={footer}>
      <FormField
        form={form}
        name="subject"
        label={t('subject')}
        maxCharacterCount={TICKET_SUBJECT_MAX_LENGTH}
        readOnly={createTicket.isPending}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => messageInput.current?.focus()}
      />
      <FormField
        ref={messageInput}
        form={form}
        name="message"
        label={t('message')}
        hint={t('messageHint')}
        maxCharacterCount={TICKET_MESSAGE_MAX_LENGTH}
        readOnly={createTicket.isPending}
        multiline
      />
      <ScreenshotField selection={screenshot} />
      <DiscardGuard
        hasUnsavedChanges={(form.dirty || screenshot.jpegBase64 !== null) && !form.isSubmitting}
      />
    </ScreenContainer>
  );
}
