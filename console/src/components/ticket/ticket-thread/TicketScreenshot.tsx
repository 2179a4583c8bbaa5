import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import styles from './TicketThread.module.css';
import { useTicketAttachment } from '../../../hooks/ticketQueries';
import { QueryView } from '../../ui/query-view/QueryView';
import { Text } from '../../ui/text/Text';

export function TicketScreenshot({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation('tickets');
  const attachmentQuery = useTicketAttachment(ticketId);
  const [isEnlarged, setIsEnlarged] = useState(false);

  return (
    <QueryView query={attachmentQuery}>
      {(attachment) =>
        attachment === null ? (
          <Text variant="caption">{t('screenshot.missing')}</Text>
        ) : (
          <button
            type="button"
            className={styles.screenshot}
            aria-expanded={isEnlarged}
            onClick={() => setIsEnlarged(!isEnlarged)}
          >
            <img
              src={`data:image/jpeg;base64,${attachment.jpegBase64}`}
              alt={t('screenshot.description')}
            />
            {t(isEnlarged ? 'screenshot.shrink' : 'screenshot.enlarge')}
          </button>
        )
      }
    </QueryView>
  );
}
