import type { Ticket, TicketFormValues } from '@phasecrest/domain';
import { doc, type Firestore, type WriteBatch } from 'firebase/firestore';

import { getCurrentTime } from '../../stores/clockStore';
import { getCollection } from '../firebase/collections';
import { commitLimitedWrite } from '../firebase/commitLimitedWrite';
import { findDocument } from '../firebase/queries';
import { toRequestError } from '../requests/RequestError';

export interface TicketDraft extends TicketFormValues {
  jpegBase64: string | null;
}

type TicketSubmission = TicketDraft & Pick<Ticket, 'id' | 'userId'>;

function addTicketWrites(
  firestore: Firestore,
  batch: WriteBatch,
  { jpegBase64, ...fields }: TicketSubmission,
): void {
  const { id, userId } = fields;
  const now = getCurrentTime();
  batch.set(doc(getCollection(firestore, 'tickets'), id), {
    ...fields,
    hasAttachment: jpegBase64 !== null,
    breachReference: null,
    status: 'open',
    replies: [],
    createdAt: now,
    updatedAt: now,
  });
  if (jpegBase64 !== null) {
    batch.set(doc(getCollection(firestore, 'ticketAttachments'), id), { userId, jpegBase64 });
  }
}

/** Succeeds if an earlier attempt with the same id, which timed out, has created the ticket. */
export async function createTicket(
  firestore: Firestore,
  submission: TicketSubmission,
): Promise<void> {
  try {
    await commitLimitedWrite(firestore, {
      userId: submission.userId,
      collectionName: 'tickets',
      documentIds: [submission.id],
      addWrites: (batch) => addTicketWrites(firestore, batch, submission),
    });
  } catch (error) {
    // A repeated write is past the rate limit within a minute, and a denied update after that.
    const { code } = toRequestError(error);
    if (code !== 'rate_limited' && code !== 'permission_denied') throw error;
    const ticket = await findDocument(doc(getCollection(firestore, 'tickets'), submission.id));
    if (ticket === null) throw error;
  }
}
