import { z } from 'zod';

import type { TradingAccount } from '../accounts/account';
import { canResumeAccount } from '../accounts/suspension';
import { calculateEligiblePayout } from '../payouts/amounts';

export const DELETION_CONFIRMATION = 'DELETE';

export const deletionFormSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(z.literal(DELETION_CONFIRMATION, 'deletion_confirmation_required')),
});

/** An open payout blocks deletion. */
export function findOpenPayoutId(accounts: Pick<TradingAccount, 'openPayoutId'>[]): string | null {
  return accounts.find(({ openPayoutId }) => openPayoutId !== null)?.openPayoutId ?? null;
}

/** Includes an account on an operator's hold, whose profit is payable again once it resumes. */
export function calculateForfeitedPayout(accounts: TradingAccount[]): number {
  return accounts.reduce((totalCents, account) => {
    const status = canResumeAccount(account) ? 'active' : account.status;
    return totalCents + calculateEligiblePayout({ ...account, status });
  }, 0);
}
