import { MINUTE_MS } from '@phasecrest/domain';
import { expect, vi } from 'vitest';

import { requestDeletion } from './deletionHelpers';
import { sendSignInLink } from '../../../functions/src/auth/sendSignInLink';
import { recalculateLeaderboard } from '../../../functions/src/leaderboard/recalculateLeaderboard';
import { breachAccount } from '../../support/breachFixtures';
import { test } from '../../support/integrationTest';
import { createPayableAccount, requestPayout } from '../../support/payoutFixtures';
import { listPushTokens, registerDevice } from '../../support/pushFixtures';
import { waitForSignInCode } from '../../support/signInCodes';
import type { TestContext } from '../../support/testContext';
import { closePositions, REASON } from '../breaches/breachTest';

/** Runs `action` after the next optimistic transaction has read, and before it commits. */
function runBeforeNextCommit({ firestore }: TestContext, action: () => Promise<unknown>) {
  const batch = firestore.batch();
  const commitBatch = batch.commit.bind(batch);
  batch.commit = () => action().then(commitBatch);
  vi.spyOn(firestore, 'batch').mockReturnValueOnce(batch);
}

test('closes the MT5 login of every phase and of a failed account', async ({ testContext }) => {
  const { mt5 } = testContext;
  const { trader } = await testContext.createAccount({ phase: 'phase2' });
  await mt5.setEquity((await testContext.createAccount({ trader })).login, 949_000);
  await testContext.runSync();

  await requestDeletion(testContext, trader);
  await testContext.drainOutbox();

  const mt5Accounts = await Promise.all(
    (await mt5.listLogins()).map((login) => mt5.getAccount(login)),
  );
  expect(mt5Accounts.map(({ isClosed }) => isClosed)).toEqual([true, true, true]);
});

test('removes the push tokens at once', async ({ testContext }) => {
  const trader = await testContext.createTrader();
  await registerDevice(testContext, trader);

  await requestDeletion(testContext, trader);

  expect(await listPushTokens(testContext, trader)).toEqual([]);
});

test('removes the leaderboard rows at once', async ({ testContext }) => {
  const trader = await testContext.createTrader({ showOnLeaderboard: true });
  await createPayableAccount(testContext, { trader });
  await recalculateLeaderboard(testContext.services);
  const entries = testContext.firestore.collection('leaderboardEntries');
  expect((await entries.get()).size).toBe(1);

  await requestDeletion(testContext, trader);

  expect((await entries.get()).size).toBe(0);
});

test('an ID token from before the request cannot call a function', async ({ testContext }) => {
  const trader = await testContext.createTrader();

  await requestDeletion(testContext, trader);

  await expect(registerDevice(testContext, trader)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a magic link from before the request cannot sign in', async ({ testContext }) => {
  const trader = await testContext.createTrader();
  await sendSignInLink(testContext.services, trader.email);
  const code = await waitForSignInCode(testContext, trader.email);

  await requestDeletion(testContext, trader);

  await expect(testContext.callAs(null, 'redeemSignInCode', { code })).rejects.toMatchObject({
    code: 'sign_in_link_invalid',
  });
});

test('the outbox disables sign-in if the callable fails after its commit', async ({
  testContext,
}) => {
  const trader = await testContext.createTrader();
  vi.spyOn(testContext.auth, 'updateUser').mockRejectedValueOnce(new Error('Injected failure'));
  await requestDeletion(testContext, trader);

  await testContext.drainOutbox();

  expect((await testContext.auth.getUser(trader.id)).disabled).toBe(true);
});

test('an open payout blocks the request and leaves the account active', async ({ testContext }) => {
  const account = await createPayableAccount(testContext);
  await requestPayout(testContext, account);

  await expect(requestDeletion(testContext, account.trader)).rejects.toMatchObject({
    code: 'deletion_blocked_by_payout',
  });
  expect((await testContext.getAccount(account.id)).status).toBe('active');
});

test('an open payout of a failed account blocks the request', async ({ testContext }) => {
  const account = await createPayableAccount(testContext);
  await requestPayout(testContext, account);
  await breachAccount(testContext, account, 800_000);
  expect(await testContext.getAccount(account.id)).toMatchObject({ status: 'failed' });

  await expect(requestDeletion(testContext, account.trader)).rejects.toMatchObject({
    code: 'deletion_blocked_by_payout',
  });
});

test('suspends an account that is reinstated during the request', async ({ testContext }) => {
  const account = await testContext.createAccount();
  const operator = await testContext.createOperator();
  await breachAccount(testContext, account);
  await closePositions(testContext, account);
  const request = { accountId: account.id, breachId: '1', reason: REASON };
  runBeforeNextCommit(testContext, () => testContext.callAs(operator, 'reinstateAccount', request));

  await requestDeletion(testContext, account.trader);
  await testContext.drainOutbox();

  expect(await testContext.getAccount(account.id)).toMatchObject({ status: 'suspended' });
});

test('a payout that commits during the request blocks it', async ({ testContext }) => {
  const account = await createPayableAccount(testContext);

  runBeforeNextCommit(testContext, () => requestPayout(testContext, account));

  await expect(requestDeletion(testContext, account.trader)).rejects.toMatchObject({
    code: 'deletion_blocked_by_payout',
  });
});

test('a request that commits during a payout request refuses that payout', async ({
  testContext,
}) => {
  const account = await createPayableAccount(testContext);

  runBeforeNextCommit(testContext, () => requestDeletion(testContext, account.trader));

  await expect(requestPayout(testContext, account)).rejects.toMatchObject({
    code: 'deletion_requested',
  });
});

test('a sync that read the account before the request cannot pass its phase', async ({
  testContext,
}) => {
  const { id, login, trader } = await testContext.createAccount({ minTradingDays: 0 });
  await testContext.mt5.addClosedTrades(login, [{ profitCents: 80_000 }]);

  runBeforeNextCommit(testContext, () => requestDeletion(testContext, trader));
  await testContext.runSync();

  expect((await testContext.getAccount(id)).suspension).toMatchObject({
    cause: 'deletion',
    previousStatus: 'active',
  });
});

test('a phase that a sync passes during the request gets no new login', async ({ testContext }) => {
  const { id, login, trader } = await testContext.createAccount({ minTradingDays: 0 });
  await testContext.mt5.addClosedTrades(login, [{ profitCents: 80_000 }]);

  runBeforeNextCommit(testContext, () => testContext.runSync());
  await requestDeletion(testContext, trader);
  await testContext.drainOutbox();

  expect((await testContext.getAccount(id)).suspension?.previousStatus).toBe('passed');
  expect(await testContext.mt5.listLogins()).toEqual([login]);
});

test('closes a login whose creation was unconfirmed at the request', async ({ testContext }) => {
  const { mt5 } = testContext;
  const trader = await testContext.createTrader();
  await mt5.injectFault({ operation: 'createAccount', kind: 'drop_response', count: 1 });
  await testContext.purchaseAccount(trader, (await testContext.createProduct()).id);
  await testContext.drainOutbox();

  await requestDeletion(testContext, trader);
  testContext.clock.advanceTime(MINUTE_MS);
  await testContext.drainOutbox();

  const [login = ''] = await mt5.listLogins();
  expect((await mt5.getAccount(login)).isClosed).toBe(true);
});
