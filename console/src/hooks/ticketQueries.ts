import type { Ticket, TicketAttachment, TicketStatus } from '@phasecrest/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useDocument } from './useDocument';
import { usePagedList, type PagedList } from './usePagedList';
import { fetchTickets } from '../services/tickets';

export function useTicketQueue(status: TicketStatus): PagedList<Ticket> {
  return usePagedList(['tickets', status], (services, cursor) =>
    fetchTickets(services, status, cursor),
  );
}

/** An attachment is large and never changes, so it is read once. */
export function useTicketAttachment(ticketId: string): UseQueryResult<TicketAttachment | null> {
  return useDocument('ticketAttachments', ticketId, {
    staleTime: 'static',
    refetchInterval: false,
  });
}
