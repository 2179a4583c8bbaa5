import { getRequestErrorCode, type OutboxEntry } from '@phasecrest/domain';
import { RotateCw } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { useCallable } from '../../../hooks/useCallable';
import { useErrorText } from '../../../hooks/useErrorText';
import { Button } from '../../ui/button/Button';

export function RetryCommandButton({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation(['overview', 'common']);
  const getErrorText = useErrorText();
  const retryCommand = useCallable('retryCommand');
  const [isRetrying, setIsRetrying] = useState(false);

  async function handleClick(): Promise<void> {
    setIsRetrying(true);
    try {
      const { status } = await retryCommand({ entryId: entry.id });
      const showToast = status === 'failed' ? toast.error : toast.success;
      showToast(t(`commands.outcome.${status}`));
    } catch (error) {
      toast.error(getErrorText(getRequestErrorCode(error)));
    }
    setIsRetrying(false);
  }

  return (
    <Button
      variant="secondary"
      size="compact"
      icon={RotateCw}
      label={t('commands.retry')}
      accessibleLabel={t('commands.retryCommand', {
        command: t(`common:command.${entry.command.type}`),
      })}
      isLoading={isRetrying}
      onClick={() => void handleClick()}
    />
  );
}
