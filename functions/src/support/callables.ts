import { answerTicket } from './answerTicket';
import { closeTicket } from './closeTicket';
import { replyToTicket } from './replyToTicket';

export const supportCallables = { answerTicket, closeTicket, replyToTicket };
