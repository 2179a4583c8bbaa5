import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTicketAttachment } from '../../../hooks/support/ticketResources';
import { Button } from '../../ui/button/Button';
import { Skeleton } from '../../ui/skeleton/Skeleton';
import { ScreenshotThumbnail, THUMBNAIL_SIZE } from '../screenshot-thumbnail/ScreenshotThumbnail';

export function TicketScreenshot({ ticketId }: { ticketId: string }): ReactElement | null {
  const { t } = useTranslation('support');
  const attachment = useTicketAttachment(ticketId);

  switch (attachment.status) {
    case 'loading':
      return <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />;
    case 'error':
      return <Button variant="text" label={t('screenshot.retry')} onPress={attachment.retry} />;
    case 'ready':
      return attachment.data && <ScreenshotThumbnail jpegBase64={attachment.data.jpegBase64} />;
  }
}
