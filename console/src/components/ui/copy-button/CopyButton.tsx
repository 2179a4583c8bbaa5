import { Copy } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { Button } from '../button/Button';

export function CopyButton({ name, value }: { name: string; value: string }): ReactElement {
  const { t } = useTranslation();

  async function copyValue(): Promise<void> {
    try {
      await navigator.clipboard.writeText(value);
      toast.success(t('copy.succeeded', { name }));
    } catch {
      toast.error(t('copy.failed', { name }));
    }
  }

  return (
    <Button
      variant="text"
      size="compact"
      icon={Copy}
      label={t('copy.label')}
      accessibleLabel={t('copy.accessibleLabel', { name })}
      onClick={() => void copyValue()}
    />
  );
}
