import { commitDecision } from './commitDecision';
import type { CallableHandler } from '../callables/handler';

export const approvePayout: CallableHandler<'approvePayout'> = (services, { payoutId }, operator) =>
  commitDecision(services, operator, payoutId, { status: 'approved' });

export const rejectPayout: CallableHandler<'rejectPayout'> = (
  services,
  { payoutId, reason, isTransferUnsent },
  operator,
) => commitDecision(services, operator, payoutId, { status: 'rejected', reason, isTransferUnsent });

export const markPayoutPaid: CallableHandler<'markPayoutPaid'> = (
  services,
  { payoutId, transferReference },
  operator,
) => commitDecision(services, operator, payoutId, { status: 'paid', transferReference });
