import type { Ticket, TicketFormValues } from '@phasecrest/domain';
import { doc, serverTimestamp, writeBatch, type Firestore } from 'firebase/firestore';

import { getCurrentTime } from '../../stores/clockStore';
import { getCollection } from '../firebase/collections';
import { findDocument } from '../firebase/queries';
import { RequestError, toRequestError } from '../requests/RequestError';
import { sendRequest } from '../requests/sendRequest';

export interface TicketDraft extends TicketFormValues {
  jpegBase64: string | null;
}

type TicketSubmission = TicketDraft & Pick<Ticket, 'id' | 'userId'>;

function writeTicket(
  firestore: Firestore,
  { jpegBase64, ...fields }: TicketSubmission,
): Promise<void> {
  const { id, userId } = fields;
  const now = getCurrentTime();
  const batch = writeBatch(firestore);
  batch.set(doc(getCollection(firestore, 'tickets'), id), {
    ...fields,
    hasAttachment: jpegBase64 !== null,
    breachReference: null,
    status: 'open',
    replies: [],
    createdAt: now,
    updatedAt: now,
  });
  batch.set(doc(firestore, 'ticketRateLimits', userId), {
    ticketId: id,
    submittedAt: serverTimestamp(),
  });
  if (jpegBase64 !== null) {
    batch.set(doc(getCollection(firestore, 'ticketAttachments'), id), { userId, jpegBase64 });
  }
  return batch.commit();
}

/** Succeeds if an earlier attempt with the same id, which timed out, has created the ticket. */
export async function createTicket(
  firestore: Firestore,
  submission: TicketSubmission,
): Promise<void> {
  try {
    await sendRequest(() => writeTicket(firestore, submission));
  } catch (error) {
    if (toRequestError(error).code !== 'permission_denied') throw error;
    // The rules deny both a repeated write and a second ticket within a minute, and give no reason.
    const ticket = await findDocument(doc(getCollection(firestore, 'tickets'), submission.id));
    if (ticket === null) {
      throw new RequestError('rate_limited', `The rules denied ticket ${submission.id}`, {
        cause: error,
      });
    }
  }
}
