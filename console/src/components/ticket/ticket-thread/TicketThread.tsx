import type { Ticket } from '@phasecrest/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TicketMessage } from './TicketMessage';
import { TicketScreenshot } from './TicketScreenshot';
import styles from './TicketThread.module.css';
import { useReferencedDocument } from '../../../hooks/useDocument';

export function TicketThread({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('tickets');
  const trader = useReferencedDocument('users', ticket.userId).data;
  const authorNames = {
    trader: trader?.alias ?? t('author.trader'),
    operator: t('author.operator'),
  };

  return (
    <ol className={styles.thread} aria-label={t('thread')}>
      <TicketMessage
        message={{ from: 'trader', text: ticket.message, at: ticket.createdAt }}
        authorName={authorNames.trader}
      >
        {ticket.hasAttachment && <TicketScreenshot ticketId={ticket.id} />}
      </TicketMessage>
      {ticket.replies.map((reply) => (
        <TicketMessage
          key={`${reply.from}_${reply.id}`}
          message={reply}
          authorName={authorNames[reply.from]}
        />
      ))}
    </ol>
  );
}
