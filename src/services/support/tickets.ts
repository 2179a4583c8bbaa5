import type { Ticket, TicketAttachment } from '@phasecrest/domain';
import { doc, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { getCollection } from '../firebase/collections';
import { fetchPage, findDocument, type DocumentCursor, type Page } from '../firebase/queries';
import { subscribeToDocument, type Observer, type Unsubscribe } from '../firebase/subscriptions';

const PAGE_SIZE = 20;

export function fetchTicketPage(
  firestore: Firestore,
  userId: string,
  cursor: DocumentCursor | null,
): Promise<Page<Ticket>> {
  const tickets = query(
    getCollection(firestore, 'tickets'),
    where('userId', '==', userId),
    orderBy('updatedAt', 'desc'),
  );
  return fetchPage(tickets, PAGE_SIZE, cursor);
}

export function subscribeToTicket(
  firestore: Firestore,
  ticketId: string,
  observer: Observer<Ticket>,
): Unsubscribe {
  return subscribeToDocument(doc(getCollection(firestore, 'tickets'), ticketId), observer);
}

export function findTicketAttachment(
  firestore: Firestore,
  ticketId: string,
): Promise<TicketAttachment | null> {
  return findDocument(doc(getCollection(firestore, 'ticketAttachments'), ticketId));
}
