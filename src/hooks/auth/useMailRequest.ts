import type { EmailFormValues, EpochMs } from '@phasecrest/domain';
import { useState } from 'react';

import { requestPasswordReset, requestSignInLink } from '../../services/auth/signIn';
import { getCurrentTime } from '../../stores/clockStore';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';

const MAIL_REQUESTS = { signInLink: requestSignInLink, passwordReset: requestPasswordReset };

export type MailKind = keyof typeof MAIL_REQUESTS;

interface MailRequest extends Action<EmailFormValues> {
  sentMail: { email: string; sentAt: EpochMs } | null;
  clearSentMail: () => void;
}

export function useMailRequest(kind: MailKind): MailRequest {
  const services = useServices();
  const [sentMail, setSentMail] = useState<MailRequest['sentMail']>(null);
  const action = useAction(async ({ email }: EmailFormValues) => {
    await MAIL_REQUESTS[kind](services, email);
    setSentMail({ email, sentAt: getCurrentTime() });
  });
  return { ...action, sentMail, clearSentMail: () => setSentMail(null) };
}
