import type { Ticket } from '@phasecrest/domain';
import type { ReactElement } from 'react';

import { useBreach } from '../../../hooks/accountQueries';
import { CloseTicketButton } from '../../ticket/close-ticket-button/CloseTicketButton';

interface CloseReviewButtonProps {
  ticket: Ticket;
  accountId: string;
  breachId: string;
}

/** Renders nothing until the breach is decided, because `closeTicket` refuses until then. */
export function CloseReviewButton({
  ticket,
  accountId,
  breachId,
}: CloseReviewButtonProps): ReactElement | null {
  const decision = useBreach(accountId, breachId).data?.decision;
  return decision ? <CloseTicketButton ticket={ticket} /> : null;
}
