import { HOUR_MS, type ChallengeType } from '@phasecrest/domain';

import { getCollection } from '../../../functions/src/database/collections';
import type { TestContext } from '../../support/testContext';

export const REASON = 'Identity review';

/** The account stays `pending` until the outbox is drained. */
export async function buyAccount(testContext: TestContext, type: ChallengeType = 'two_step') {
  const trader = await testContext.createTrader();
  const product = await testContext.createProduct({ type });
  return { trader, accountId: await testContext.purchaseAccount(trader, product.id) };
}

export async function suspendAccount(testContext: TestContext, accountId: string) {
  const operator = await testContext.createOperator();
  await testContext.callAs(operator, 'suspendAccount', { accountId, reason: REASON });
}

export async function resumeAccount(testContext: TestContext, accountId: string) {
  const operator = await testContext.createOperator();
  await testContext.callAs(operator, 'resumeAccount', { accountId, reason: REASON });
}

export async function markDeletionRequested({ firestore, clock }: TestContext, userId: string) {
  await getCollection(firestore, 'users').doc(userId).update({ deletionRequestedAt: clock.now() });
}

/** Ends every backoff and lease, then executes the pending commands. */
export async function retryCommands(testContext: TestContext) {
  testContext.clock.advanceTime(HOUR_MS);
  await testContext.drainOutbox();
}

export async function listMt5Accounts({ mt5 }: TestContext) {
  return Promise.all((await mt5.listLogins()).map((login) => mt5.getAccount(login)));
}
