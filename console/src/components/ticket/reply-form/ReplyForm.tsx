import {
  getReplyDenialReason,
  replyFormSchema,
  TICKET_MESSAGE_MAX_LENGTH,
  type Ticket,
} from '@phasecrest/domain';
import { Send } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { useAnswerTicket } from '../../../hooks/useAnswerTicket';
import { useForm } from '../../../hooks/useForm';
import { Button } from '../../ui/button/Button';
import { DiscardGuard } from '../../ui/form/DiscardGuard';
import { FormField } from '../../ui/form/FormField';
import { Row, Stack } from '../../ui/layout/Layout';
import { ErrorNotice } from '../../ui/notice/ErrorNotice';
import { Notice } from '../../ui/notice/Notice';

export function ReplyForm({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation(['tickets', 'errors']);
  const answerTicket = useAnswerTicket(ticket.id);
  const form = useForm({
    schema: replyFormSchema,
    initialValues: { text: '' },
    onSubmit: async ({ text }, { resetForm }) => {
      await answerTicket(text);
      resetForm();
      toast.success(t('reply.sent'));
    },
  });

  const denialReason = getReplyDenialReason(ticket, 'operator');
  // A draft stays visible when a colleague closes the ticket meanwhile.
  if (denialReason !== null && !form.dirty)
    return <Notice tone="info" message={t(`errors:${denialReason}`)} />;

  return (
    <form noValidate onSubmit={form.handleSubmit}>
      <Stack>
        <FormField
          form={form}
          name="text"
          label={t('reply.label')}
          hint={t('reply.hint', {
            length: form.values.text.length,
            maxLength: TICKET_MESSAGE_MAX_LENGTH,
          })}
          rowCount={5}
          readOnly={form.isSubmitting}
        />
        <ErrorNotice code={denialReason ?? form.submitErrorCode} />
        <Row justify="end">
          <Button
            type="submit"
            icon={Send}
            label={t('reply.send')}
            isLoading={form.isSubmitting}
            isDisabled={denialReason !== null}
          />
        </Row>
      </Stack>
      <DiscardGuard hasUnsavedChanges={form.dirty} />
    </form>
  );
}
