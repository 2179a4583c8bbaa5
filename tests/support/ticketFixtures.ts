import { randomUUID } from 'node:crypto';

import type { Ticket } from '@phasecrest/domain';

import type { TestHelpers } from './testHelpers';
import { getCollection } from '../../functions/src/database/collections';
import { requireDocument } from '../../functions/src/database/documents';

/** Has a JPEG's signature, which is all that the rules check. */
export const SCREENSHOT_BASE64 = '/9j/4AAQSkZJRgABAQ==';

/** Stores a ticket as the app would, and returns its id. */
export async function storeTicket(
  { firestore, services }: TestHelpers,
  userId: string,
  overrides: Partial<Ticket> = {},
): Promise<string> {
  const id = randomUUID();
  await getCollection(firestore, 'tickets')
    .doc(id)
    .create({
      id,
      userId,
      subject: 'Swap on gold',
      message: 'Why was I charged a swap?',
      hasAttachment: false,
      breachReference: null,
      status: 'open',
      replies: [],
      createdAt: services.clock.now(),
      updatedAt: services.clock.now(),
      ...overrides,
    });
  return id;
}

export async function getTicket({ firestore }: TestHelpers, ticketId: string): Promise<Ticket> {
  return (await requireDocument(getCollection(firestore, 'tickets').doc(ticketId))).data;
}
