import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { callFunction } from '../../services/firebase/callFunction';
import { createTicket, type TicketDraft } from '../../services/support/createTicket';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';
import { useUserId } from '../useUserId';

/**
 * A retry of the same content reuses its id, so it cannot duplicate. Edited content gets a new id,
 * because the first attempt may have succeeded, and the edit would then be dropped silently.
 */
function useSubmission<Content>(
  sendContent: (content: Content, id: string) => Promise<unknown>,
  onSuccess: (id: string) => void,
): Action<Content> {
  const lastAttempt = useRef<{ id: string; contentJson: string } | null>(null);

  async function submitContent(content: Content): Promise<string> {
    const contentJson = JSON.stringify(content);
    const id =
      lastAttempt.current?.contentJson === contentJson ? lastAttempt.current.id : randomUUID();
    lastAttempt.current = { id, contentJson };
    await sendContent(content, id);
    lastAttempt.current = null;
    return id;
  }

  return useAction(submitContent, { onSuccess });
}

export function useCreateTicket(onSuccess: (ticketId: string) => void): Action<TicketDraft> {
  const { firestore } = useServices();
  const userId = useUserId();
  return useSubmission((draft, id) => createTicket(firestore, { ...draft, id, userId }), onSuccess);
}

export function useSendReply(ticketId: string, onSuccess: () => void): Action<string> {
  const services = useServices();
  return useSubmission(
    (text, requestId) => callFunction(services, 'replyToTicket', { ticketId, requestId, text }),
    onSuccess,
  );
}
