import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  HOUR_MS,
  type EpochMs,
  type PayoutMethod,
  type TradingAccount,
} from '@phasecrest/domain';

import type { UserAction } from './replayHistories';
import { executeCallable } from '../../functions/src/callables/executeCallable';
import { getCollection } from '../../functions/src/database/collections';
import type { Services } from '../../functions/src/services';
import {
  BANK_DESTINATION,
  WALLET_DESTINATION,
} from '../../packages/domain/src/testing/destinationFixtures';
import { savePayoutMethod } from '../fixtures/payoutMethods';
import type { TestUser } from '../fixtures/users';

const PAYOUT_CENTS = 60_000;
const REJECTION_REASON =
  'We could not verify that this wallet is yours. Please request it to your bank account.';
const TRANSFER_REFERENCE = 'PC-SEPA-204817';

async function getFundedAccount({ firestore }: Services, userId: string): Promise<TradingAccount> {
  const { docs } = await getCollection(firestore, 'accounts').where('userId', '==', userId).get();
  const account = docs.map((snapshot) => snapshot.data()).find(({ phase }) => phase === 'funded');
  if (account === undefined) throw new Error(`User ${userId} has no funded account`);
  return account;
}

/**
 * Saves two methods, and returns the actions of one rejected and one paid payout.
 * The payment is 15 days old at `now`, so the trader can request again at once.
 */
export async function preparePayoutHistory(
  services: Services,
  { trader, operator }: { trader: TestUser; operator: TestUser },
  now: EpochMs,
): Promise<UserAction[]> {
  const wallet = await savePayoutMethod(services, trader.id, WALLET_DESTINATION, 0);
  const bank = await savePayoutMethod(services, trader.id, BANK_DESTINATION, 1);
  let payoutId = '';

  async function requestPayout(method: PayoutMethod): Promise<void> {
    const request = {
      requestId: randomUUID(),
      accountId: (await getFundedAccount(services, trader.id)).id,
      amountCents: PAYOUT_CENTS,
      methodId: method.id,
      destination: method,
    };
    ({ payoutId } = await executeCallable(services, 'requestPayout', request, trader.claims));
  }

  const paidAt = now - 15 * DAY_MS;
  const { claims } = operator;
  return [
    { time: paidAt - 44 * HOUR_MS, execute: () => requestPayout(wallet) },
    {
      time: paidAt - 41 * HOUR_MS,
      execute: () =>
        executeCallable(services, 'rejectPayout', { payoutId, reason: REJECTION_REASON }, claims),
    },
    { time: paidAt - 23 * HOUR_MS, execute: () => requestPayout(bank) },
    {
      time: paidAt - 20 * HOUR_MS,
      execute: () => executeCallable(services, 'approvePayout', { payoutId }, claims),
    },
    {
      time: paidAt,
      execute: () =>
        executeCallable(
          services,
          'markPayoutPaid',
          { payoutId, transferReference: TRANSFER_REFERENCE },
          claims,
        ),
    },
  ];
}
