import { isRefundPending, REFUNDABLE_DEBIT_STATUSES, type Payout } from '@phasecrest/domain';

import { sendDebit, sendRefund } from './balanceOperations';
import { readPayout } from './payoutDocuments';
import { getCollection } from '../database/collections';
import { findDocument } from '../database/documents';
import type { CommandHandler, CommandOf, CommandOutcome } from '../outbox/handler';
import type { Services } from '../services';

async function reverseDebit(services: Services, payout: Payout): Promise<CommandOutcome> {
  const { firestore } = services;
  if (!isRefundPending(payout)) return 'skipped';
  const account = await findDocument(getCollection(firestore, 'accounts').doc(payout.accountId));
  // A purge has removed the account.
  if (account === null) return 'skipped';

  // A pending debit may have been executed or may still be in flight. Repeating its idempotency
  // key fixes the outcome, so it cannot take effect after the decision below.
  const isDebited =
    payout.debitStatus === 'confirmed' ||
    (await sendDebit(services, payout, account.data)).status === 'executed';
  if (isDebited) await sendRefund(services, payout, account.data);

  await getCollection(firestore, 'payouts')
    .doc(payout.id)
    .update({ debitStatus: isDebited ? 'refunded' : 'not_executed' });
  return 'completed';
}

export const refundPayout: CommandHandler<CommandOf<'refund_payout'>> = async (
  services,
  { payoutId },
) => reverseDebit(services, (await readPayout(services, payoutId)).data);

/** Executes the account's refunds that are still waiting in the outbox. */
export async function completePendingRefunds(services: Services, accountId: string): Promise<void> {
  const payouts = await getCollection(services.firestore, 'payouts')
    .where('accountId', '==', accountId)
    .where('status', '==', 'rejected')
    .where('debitStatus', 'in', REFUNDABLE_DEBIT_STATUSES)
    .get();
  for (const payout of payouts.docs) await reverseDebit(services, payout.data());
}
