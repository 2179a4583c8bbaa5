import type { EpochMs } from '../time/durations';

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export interface TicketReply {
  /** The caller's `requestId`, so that a retry appends no second reply. */
  id: string;
  from: 'trader' | 'operator';
  text: string;
  at: EpochMs;
}

/** `tickets/{id}` */
export interface Ticket {
  id: string;
  userId: string;
  subject: string;
  message: string;
  hasAttachment: boolean;
  /** The breach under review. Only the server sets it. */
  breachReference: { accountId: string; breachId: string } | null;
  /** True until that breach is decided, whatever the status. Other tickets lack the field. */
  isDecisionPending?: boolean;
  status: TicketStatus;
  replies: TicketReply[];
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

/** `ticketAttachments/{ticketId}` */
export interface TicketAttachment {
  userId: string;
  jpegBase64: string;
}
