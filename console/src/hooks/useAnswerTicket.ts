import { useRef } from 'react';

import { useCallable } from './useCallable';

/** Sending the same text again after a failure reuses its `requestId`, so the trader gets one reply. */
export function useAnswerTicket(ticketId: string): (text: string) => Promise<void> {
  const answerTicket = useCallable('answerTicket');
  const unconfirmedReply = useRef<{ requestId: string; text: string } | null>(null);

  return async (text) => {
    if (unconfirmedReply.current?.text !== text) {
      unconfirmedReply.current = { requestId: crypto.randomUUID(), text };
    }
    await answerTicket({ ticketId, ...unconfirmedReply.current });
    unconfirmedReply.current = null;
  };
}
