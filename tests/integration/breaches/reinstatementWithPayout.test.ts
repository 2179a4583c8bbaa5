import { expect } from 'vitest';

import { closePositions, REASON, test as breachTest } from './breachTest';
import { breachAccount } from '../../support/breachFixtures';
import { createPayableAccount, requestPayout } from '../../support/payoutFixtures';
import { listAccountDocuments } from '../../support/storedDocuments';

/** A funded account whose open payout debited 500 before a breach that closed at 9,530. */
const test = breachTest.extend<{ rejectPayout: () => Promise<void> }>({
  account: async ({ testContext }, provideFixture) => {
    const account = await createPayableAccount(testContext);
    const openPayoutId = await requestPayout(testContext, account);
    await testContext.drainOutbox();
    await breachAccount(testContext, account, 899_000);
    await closePositions(testContext, account);
    await provideFixture({ ...account, openPayoutId });
  },
  rejectPayout: ({ testContext, account, client }, provideFixture) =>
    provideFixture(async () => {
      const request = { payoutId: account.openPayoutId, reason: REASON };
      await testContext.callAs(client.operator, 'rejectPayout', request);
      await testContext.drainOutbox();
    }),
});

test('the payout stays open', async ({ testContext, account, client }) => {
  await client.reinstateAccount();

  expect((await testContext.getAccount(account.id)).openPayoutId).toBe(account.openPayoutId);
});

test('a refund made while the account was failed counts once', async ({
  testContext,
  account,
  client,
  rejectPayout,
}) => {
  await testContext.mt5.setFeedMode(account.login, 'full_history');
  await rejectPayout();

  await client.reinstateAccount();
  await testContext.runSync();

  expect(await listAccountDocuments(testContext, account.id, 'balanceOperations')).toMatchObject([
    { amountCents: -50_000 },
    { amountCents: 50_000 },
  ]);
  expect((await testContext.getAccount(account.id)).dayStartEquityCents).toBe(1_003_000);
});

test('a refund after the reinstatement is not profit', async ({
  testContext,
  account,
  client,
  rejectPayout,
}) => {
  await client.reinstateAccount();

  await rejectPayout();
  await testContext.runSync();

  expect(await testContext.getAccount(account.id)).toMatchObject({
    equityCents: 1_003_000,
    dayStartEquityCents: 1_003_000,
  });
});
