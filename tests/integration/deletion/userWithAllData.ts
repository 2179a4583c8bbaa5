import { sendSignInLink } from '../../../functions/src/auth/sendSignInLink';
import { recalculateLeaderboard } from '../../../functions/src/leaderboard/recalculateLeaderboard';
import { TICK_INTERVAL_MS } from '../../../functions/src/sync/runSyncMinute';
import { BANK_DESTINATION } from '../../../packages/domain/src/testing/destinationFixtures';
import { createPayableAccount, requestPayout } from '../../support/payoutFixtures';
import { registerDevice } from '../../support/pushFixtures';
import type { TestContext } from '../../support/testContext';
import { SCREENSHOT_BASE64, storeTicket } from '../../support/ticketFixtures';
import { storeWriteCounter } from '../../support/writeCounterFixtures';

const FREE_TEXT = 'Passport number X1234567';

/** Creates a trader who has data in every collection, and lists the values that identify them. */
export async function createUserWithAllData(testContext: TestContext) {
  const { firestore, mt5, services, callAs } = testContext;
  const operator = await testContext.createOperator();
  const trader = await testContext.createTrader({ showOnLeaderboard: true });
  const account = await createPayableAccount(testContext, { trader });

  const rejectedPayoutId = await requestPayout(testContext, account);
  await callAs(operator, 'rejectPayout', { payoutId: rejectedPayoutId, reason: FREE_TEXT });
  const paidPayoutId = await requestPayout(testContext, account);
  await testContext.drainOutbox();
  await callAs(operator, 'approvePayout', { payoutId: paidPayoutId });
  await callAs(operator, 'markPayoutPaid', {
    payoutId: paidPayoutId,
    transferReference: FREE_TEXT,
  });

  // One sync stores a breach for the second account and a sync error for the first.
  const failedAccount = await testContext.createAccount({ trader });
  testContext.clock.advanceTime(TICK_INTERVAL_MS);
  await mt5.setEquity(failedAccount.login, 949_000);
  await mt5.serveRawRecords(account.login, [{ login: account.login }]);
  await testContext.runSync();
  const breachReference = { accountId: failedAccount.id, breachId: '1' };
  await callAs(trader, 'requestBreachReview', { ...breachReference, message: FREE_TEXT });
  await callAs(operator, 'upholdBreach', { ...breachReference, reason: FREE_TEXT });
  await recalculateLeaderboard(services);
  await callAs(operator, 'suspendAccount', { accountId: account.id, reason: FREE_TEXT });

  const ticketId = await storeTicket(testContext, trader.id, { message: FREE_TEXT });
  await firestore
    .doc(`ticketAttachments/${ticketId}`)
    .set({ userId: trader.id, jpegBase64: SCREENSHOT_BASE64 });
  await storeWriteCounter(testContext, trader.id, 'tickets', { commitCount: 1 });
  await callAs(operator, 'answerTicket', { ticketId, requestId: 'reply-1', text: FREE_TEXT });

  const { token } = await registerDevice(testContext, trader);
  await sendSignInLink(services, trader.email);

  const personalValues = [
    trader.id,
    trader.email,
    trader.alias,
    `"${account.login}"`,
    BANK_DESTINATION.accountHolder,
    String(BANK_DESTINATION.iban),
    SCREENSHOT_BASE64,
    FREE_TEXT,
    token,
  ];
  return { trader, orderId: account.orderId, paidPayoutId, personalValues };
}
