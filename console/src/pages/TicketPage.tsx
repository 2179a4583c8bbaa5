import type { ReactElement } from 'react';
import { useParams } from 'react-router-dom';

import { DetailView } from '../components/shell/detail-view/DetailView';
import { TicketDetail } from '../components/ticket/ticket-detail/TicketDetail';
import { useDocument } from '../hooks/useDocument';

export function TicketPage(): ReactElement {
  const { ticketId = '' } = useParams();
  const ticketQuery = useDocument('tickets', ticketId);
  return (
    <DetailView section="tickets" query={ticketQuery}>
      {(ticket) => <TicketDetail ticket={ticket} />}
    </DetailView>
  );
}
