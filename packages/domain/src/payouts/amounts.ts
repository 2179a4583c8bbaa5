import type { AccountState } from '../accounts/account';
import { applyRateRoundingDown, BPS_PER_UNIT } from '../money/cents';

export const MIN_PAYOUT_CENTS = 5000;

export type PayoutFigures = Pick<
  AccountState,
  'phase' | 'status' | 'rules' | 'balanceCents' | 'startBalanceCents'
>;

export type PayoutAmountError = 'amount_below_minimum' | 'amount_exceeds_eligible';

export interface PayoutSplit {
  amountCents: number;
  firmShareCents: number;
  /** The profit that the payout consumes: the trader's share plus the firm's. */
  debitCents: number;
  newBalanceCents: number;
}

/** Each payout debits the balance, so what exceeds the start balance has not been paid out. */
export function calculateUnpaidProfit(account: PayoutFigures): number {
  return Math.max(0, account.balanceCents - account.startBalanceCents);
}

/** Returns 0 unless the account is funded and active. */
export function calculateEligiblePayout(account: PayoutFigures): number {
  if (account.phase !== 'funded' || account.status !== 'active') return 0;
  return applyRateRoundingDown(calculateUnpaidProfit(account), account.rules.profitSplitBps);
}

export function findPayoutAmountError(
  account: PayoutFigures,
  amountCents: number,
): PayoutAmountError | null {
  if (amountCents < MIN_PAYOUT_CENTS) return 'amount_below_minimum';
  return amountCents > calculateEligiblePayout(account) ? 'amount_exceeds_eligible' : null;
}

/** The debit is rounded up, so that no fraction of a cent of profit can be paid again. */
export function calculatePayoutSplit(account: PayoutFigures, amountCents: number): PayoutSplit {
  const debitCents = Math.ceil((amountCents * BPS_PER_UNIT) / account.rules.profitSplitBps);
  return {
    amountCents,
    firmShareCents: debitCents - amountCents,
    debitCents,
    newBalanceCents: account.balanceCents - debitCents,
  };
}
