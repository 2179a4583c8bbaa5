import type { Ticket, TicketStatus } from '@phasecrest/domain';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { fetchPage, type Page, type PageCursor } from './firebase/pages';
import { filterByFields } from './firebase/queries';

/** Open tickets are a queue, so the longest wait comes first. The others start with the latest. */
export function fetchTickets(
  services: ConsoleServices,
  status: TicketStatus,
  cursor: PageCursor,
): Promise<Page<Ticket>> {
  return fetchPage(filterByFields(getCollection(services, 'tickets'), { status }), {
    sortField: 'updatedAt',
    direction: status === 'open' ? 'asc' : 'desc',
    cursor,
  });
}
