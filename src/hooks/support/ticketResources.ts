import type { Ticket, TicketAttachment } from '@phasecrest/domain';

import type { Page } from '../../services/firebase/queries';
import {
  fetchTicketPage,
  findTicketAttachment,
  subscribeToTicket,
} from '../../services/support/tickets';
import type { Resource } from '../resource';
import { useOneShotQuery } from '../useOneShotQuery';
import { usePagedQuery, type PagedResource } from '../usePagedQuery';
import { useServices } from '../useServices';
import { useSubscription } from '../useSubscription';
import { useUserId } from '../useUserId';

export function useTickets(): PagedResource<Page<Ticket>> {
  const { firestore } = useServices();
  const userId = useUserId();
  return usePagedQuery<Page<Ticket>>({
    key: ['tickets'],
    fetchPage: (cursor) => fetchTicketPage(firestore, userId, cursor),
  });
}

export function useTicket(ticketId: string): Resource<Ticket> {
  const { firestore } = useServices();
  return useSubscription({
    key: ['ticket', ticketId],
    subscribe: (observer) => subscribeToTicket(firestore, ticketId, observer),
  });
}

export function useTicketAttachment(ticketId: string): Resource<TicketAttachment | null> {
  const { firestore } = useServices();
  return useOneShotQuery({
    key: ['ticketAttachment', ticketId],
    fetchData: () => findTicketAttachment(firestore, ticketId),
    staleTimeMs: Infinity,
  });
}
