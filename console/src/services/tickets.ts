import type { Ticket, TicketStatus } from '@phasecrest/domain';
import { or, query, where, type Query } from 'firebase/firestore';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { fetchPage, type Page, type PageCursor } from './firebase/pages';
import { filterByFields } from './firebase/queries';

/** The open queue keeps an answered breach review until it is decided. */
export function createTicketQuery(services: ConsoleServices, status: TicketStatus): Query<Ticket> {
  const tickets = getCollection(services, 'tickets');
  if (status !== 'open') return filterByFields(tickets, { status });
  return query(tickets, or(where('status', '==', 'open'), where('isDecisionPending', '==', true)));
}

/** Open tickets are a queue, so the longest wait comes first. The others start with the latest. */
export function fetchTickets(
  services: ConsoleServices,
  status: TicketStatus,
  cursor: PageCursor,
): Promise<Page<Ticket>> {
  return fetchPage(createTicketQuery(services, status), {
    sortField: 'updatedAt',
    direction: status === 'open' ? 'asc' : 'desc',
    cursor,
  });
}
