import type { Payout, PayoutStatus } from './payout';
import type { TradingAccount } from '../accounts/account';

export const APPROVAL_BLOCKERS = ['payout_account_suspended', 'payout_debit_unconfirmed'] as const;
export type ApprovalBlocker = (typeof APPROVAL_BLOCKERS)[number];

const NEXT_STATUSES: Record<PayoutStatus, PayoutStatus[]> = {
  requested: ['approved', 'rejected'],
  approved: ['paid', 'rejected'],
  paid: [],
  rejected: [],
};

export function canChangePayoutStatus(
  { status }: Pick<Payout, 'status'>,
  nextStatus: PayoutStatus,
): boolean {
  return NEXT_STATUSES[status].includes(nextStatus);
}

/** Returns why a requested payout cannot be approved yet. A failed account is no such reason. */
export function findApprovalBlocker(
  payout: Pick<Payout, 'debitStatus'>,
  account: Pick<TradingAccount, 'status'>,
): ApprovalBlocker | null {
  if (account.status === 'suspended') return 'payout_account_suspended';
  return payout.debitStatus === 'confirmed' ? null : 'payout_debit_unconfirmed';
}

/** A `pending` debit is refundable, since the gateway may have executed it. */
export const REFUNDABLE_DEBIT_STATUSES: Payout['debitStatus'][] = ['pending', 'confirmed'];

export function isRefundPending({ status, debitStatus }: Payout): boolean {
  return status === 'rejected' && REFUNDABLE_DEBIT_STATUSES.includes(debitStatus);
}
