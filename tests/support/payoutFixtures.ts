import { randomUUID } from 'node:crypto';

import { DAY_MS, type CallableRequest, type Payout, type PayoutMethod } from '@phasecrest/domain';

import type { CallAs, TestHelpers } from './testHelpers';
import { getProvisionedAccount, type ProvisionedAccount } from '../../dev/fixtures/accounts';
import { savePayoutMethod } from '../../dev/fixtures/payoutMethods';
import type { TestUser } from '../../dev/fixtures/users';
import { readPayout } from '../../functions/src/payouts/payoutDocuments';
import { BANK_DESTINATION } from '../../packages/domain/src/testing/destinationFixtures';

type Context = TestHelpers & { callAs: CallAs };
export type PayableAccount = ProvisionedAccount & { trader: TestUser; method: PayoutMethod };

/** An Instant 10,000 account, funded 15 days ago, whose owner has saved a bank account. */
export async function createPayableAccount(
  context: TestHelpers,
  { profitCents = 100_000, trader: owner }: { profitCents?: number; trader?: TestUser } = {},
): Promise<PayableAccount> {
  const { services, firestore } = context;
  const { id, login, trader } = await context.createAccount({ type: 'instant', trader: owner });
  await firestore.doc(`accounts/${id}`).update({ fundedAt: services.clock.now() - 15 * DAY_MS });
  await context.mt5.addClosedTrades(login, [{ profitCents }]);
  await context.runSync();
  const method = await savePayoutMethod(services, trader.id, BANK_DESTINATION);
  return { ...(await getProvisionedAccount(services, id)), trader, method };
}

/** Requests 400 USD to the saved method by default, and returns the payout's id. */
export async function requestPayout(
  context: Context,
  { id, trader, method }: PayableAccount,
  overrides: Partial<CallableRequest<'requestPayout'>> = {},
): Promise<string> {
  const { payoutId } = await context.callAs(trader, 'requestPayout', {
    requestId: randomUUID(),
    accountId: id,
    amountCents: 40_000,
    methodId: method.id,
    destination: method,
    ...overrides,
  });
  return payoutId;
}

export async function getPayout(context: TestHelpers, payoutId: string): Promise<Payout> {
  return (await readPayout(context.services, payoutId)).data;
}

/** Replaces the payout's current assignment by default. */
export async function takeOverPayout(
  context: Context,
  operator: TestUser,
  payoutId: string,
  overrides: Partial<CallableRequest<'takeOverPayout'>> = {},
): Promise<null> {
  const { assignmentEntryId } = await getPayout(context, payoutId);
  return context.callAs(operator, 'takeOverPayout', {
    payoutId,
    expectedAssignmentEntryId: assignmentEntryId,
    reason: 'The assignee is on leave.',
    isTransferChecked: true,
    ...overrides,
  });
}
