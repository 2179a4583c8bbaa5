import { emailFormSchema, SIGN_IN_CODE_VALIDITY_MINUTES } from '@phasecrest/domain';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMailRequest, type MailKind } from '../../../hooks/auth/useMailRequest';
import { ActionError } from '../../connection/action-error/ActionError';
import { AppText } from '../../ui/app-text/AppText';
import { Button } from '../../ui/button/Button';
import { EmptyState } from '../../ui/empty-state/EmptyState';
import { useZodForm } from '../../ui/form/useZodForm';
import { EmailField } from '../email-field/EmailField';
import { ResendButton } from '../resend-button/ResendButton';

interface MailRequestFormProps {
  kind: MailKind;
  initialEmail: string;
}

export function MailRequestForm({ kind, initialEmail }: MailRequestFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const request = useMailRequest(kind);
  const form = useZodForm({
    schema: emailFormSchema,
    initialValues: { email: initialEmail },
    onSubmit: request.execute,
  });

  if (request.sentMail !== null) {
    const { email, sentAt } = request.sentMail;
    return (
      <>
        <EmptyState
          icon={MailCheck}
          title={t('mail.checkInbox')}
          message={t(`${kind}.sent`, { email, minutes: SIGN_IN_CODE_VALIDITY_MINUTES })}
        />
        <ActionError action={request} />
        <ResendButton lastSentAt={sentAt} isLoading={request.isPending} onPress={form.submitForm} />
        <Button variant="text" label={t('mail.changeAddress')} onPress={request.clearSentMail} />
      </>
    );
  }

  return (
    <>
      <AppText color="secondary">{t(`${kind}.introduction`)}</AppText>
      <EmailField form={form} returnKeyType="send" onSubmitEditing={form.submitForm} />
      <ActionError action={request} />
      <Button label={t(`${kind}.submit`)} isLoading={request.isPending} onPress={form.submitForm} />
    </>
  );
}
