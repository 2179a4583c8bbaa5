import type { Payout } from '@phasecrest/domain';

import { applyStatusChange } from './applyStatusChange';
import { sendDebit } from './balanceOperations';
import { readPayout, readPayoutAccount } from './payoutDocuments';
import { completePendingRefunds } from './refundPayout';
import type { AdjustBalanceResult } from '../adapters/mt5Gateway';
import { commitWithRetry } from '../database/commitWithRetry';
import { updateIfUnchanged } from '../database/documents';
import type { CommandHandler, CommandOf } from '../outbox/handler';
import type { Services } from '../services';

/** Shown to the trader in place of an operator's reason. */
const REFUSAL_REASONS = {
  open_positions:
    'A trade was open when we tried to deduct this payout from your balance. Close your trades and request it again.',
  insufficient_balance:
    'Your profit no longer covered this payout when we tried to deduct it from your balance.',
};

function isAwaitingDebit({ status, debitStatus }: Payout): boolean {
  return status === 'requested' && debitStatus === 'pending';
}

/** Returns false if a rejection committed first. A later rejection sees `debitSentAt` and refunds. */
function markDebitSent(services: Services, payoutId: string): Promise<boolean> {
  return commitWithRetry(services.firestore, async (batch) => {
    const payout = await readPayout(services, payoutId);
    if (!isAwaitingDebit(payout.data)) return false;
    updateIfUnchanged(batch, payout, {
      debitSentAt: payout.data.debitSentAt ?? services.clock.now(),
    });
    return true;
  });
}

function commitDebitResult(
  services: Services,
  payoutId: string,
  result: AdjustBalanceResult,
): Promise<void> {
  return commitWithRetry(services.firestore, async (batch) => {
    const payout = await readPayout(services, payoutId);
    // After a rejection, the refund command records the debit's outcome.
    if (!isAwaitingDebit(payout.data)) return;
    if (result.status === 'executed') {
      updateIfUnchanged(batch, payout, { debitStatus: 'confirmed' });
      return;
    }
    const documents = { payout, account: await readPayoutAccount(services, payout.data) };
    applyStatusChange(services, batch, documents, {
      status: 'rejected',
      reason: REFUSAL_REASONS[result.reason],
      isDebitRefused: true,
    });
  });
}

export const debitPayout: CommandHandler<CommandOf<'debit_payout'>> = async (
  services,
  { payoutId },
) => {
  const { data: payout } = await readPayout(services, payoutId);
  if (!isAwaitingDebit(payout)) return 'skipped';
  const { data: account } = await readPayoutAccount(services, payout);

  // The request may count on profit that an earlier, rejected payout has yet to return.
  await completePendingRefunds(services, account.id);
  if (!(await markDebitSent(services, payoutId))) return 'skipped';
  await commitDebitResult(services, payoutId, await sendDebit(services, payout, account));
  return 'completed';
};
