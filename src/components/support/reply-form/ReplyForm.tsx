import {
  getReplyDenialReason,
  replyFormSchema,
  TICKET_MESSAGE_MAX_LENGTH,
  type Ticket,
} from '@phasecrest/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendReply } from '../../../hooks/support/ticketActions';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { playHaptic } from '../../../styles/haptics';
import { ActionError } from '../../connection/action-error/ActionError';
import { Button } from '../../ui/button/Button';
import { DiscardGuard } from '../../ui/form/DiscardGuard';
import { useFieldError } from '../../ui/form/useFieldError';
import { useZodForm } from '../../ui/form/useZodForm';
import { Notice } from '../../ui/notice/Notice';
import { TextField } from '../../ui/text-field/TextField';

export function ReplyForm({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation(['support', 'errors']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const denialReason = getReplyDenialReason(ticket, 'trader');
  const sendReply = useSendReply(ticket.id, handleSent);
  const form = useZodForm({
    schema: replyFormSchema,
    initialValues: { text: '' },
    onSubmit: ({ text }) => sendReply.execute(text),
  });
  const textError = useFieldError(form, 'text');

  function handleSent(): void {
    playHaptic('success');
    form.resetForm();
  }

  return (
    <>
      {/* A draft stays visible if the ticket closes meanwhile. Leaving the field empty is no error. */}
      {(denialReason === null || form.dirty) && (
        <TextField
          label={t('reply.label')}
          value={form.values.text}
          error={textError}
          maxCharacterCount={TICKET_MESSAGE_MAX_LENGTH}
          readOnly={sendReply.isPending}
          multiline
          onChangeText={(text) => form.setFieldValue('text', text)}
        />
      )}
      {denialReason === null ? (
        <>
          <ActionError action={sendReply} />
          <Button
            label={t('reply.submit')}
            isLoading={sendReply.isPending}
            disabledReason={isOnline ? null : t('reply.offline')}
            onPress={form.submitForm}
          />
        </>
      ) : (
        <Notice
          message={t(`errors:${denialReason}`)}
          action={{ label: t('tickets.create'), onPress: () => navigation.navigate('NewTicket') }}
        />
      )}
      <DiscardGuard hasUnsavedChanges={form.dirty} />
    </>
  );
}
