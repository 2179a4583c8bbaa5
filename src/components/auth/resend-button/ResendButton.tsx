import { SECOND_MS, type EpochMs } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { Button } from '../../ui/button/Button';

const COOLDOWN_SECONDS = 30;

interface ResendButtonProps {
  lastSentAt: EpochMs | null;
  isLoading: boolean;
  onPress: () => void;
}

/** Waits between mails, so that repeated taps do not reach the server's rate limit. */
export function ResendButton({ lastSentAt, ...buttonProps }: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const currentTime = useCurrentTime(SECOND_MS);
  const elapsedMs = lastSentAt === null ? Infinity : Math.max(0, currentTime - lastSentAt);
  const seconds = COOLDOWN_SECONDS - Math.floor(elapsedMs / SECOND_MS);

  return (
    <Button
      variant="secondary"
      label={seconds > 0 ? t('mail.resendIn', { seconds }) : t('mail.resend')}
      isDisabled={seconds > 0}
      {...buttonProps}
    />
  );
}
