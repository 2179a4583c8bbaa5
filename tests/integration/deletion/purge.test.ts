import { HOUR_MS } from '@phasecrest/domain';
import { describe, expect, vi } from 'vitest';

import { findRecordsContaining, requestDeletion, runPurgeNextDay } from './deletionHelpers';
import { createUserWithAllData } from './userWithAllData';
import {
  CLOSURE_TIMEOUT_MS,
  PURGE_DELAY_MS,
  purgeDeletedUsers,
} from '../../../functions/src/deletion/purgeDeletedUsers';
import { MAX_COMMAND_ATTEMPTS } from '../../../functions/src/outbox/executeOutboxEntry';
import { runSyncTick } from '../../../functions/src/sync/runSyncTick';
import { ShardCache } from '../../../functions/src/sync/ShardCache';
import { createShard } from '../../../functions/src/sync/sharding';
import { test } from '../../support/integrationTest';
import type { TestContext } from '../../support/testContext';

test("leaves none of the user's personal data in any collection or in Auth", async ({
  testContext,
}) => {
  const { trader, personalValues } = await createUserWithAllData(testContext);

  await requestDeletion(testContext, trader);
  await runPurgeNextDay(testContext);

  expect(await findRecordsContaining(testContext, personalValues)).toEqual([]);
});

test('keeps the amounts of orders and payouts', async ({ testContext }) => {
  const { firestore } = testContext;
  const { trader, orderId, paidPayoutId } = await createUserWithAllData(testContext);

  await requestDeletion(testContext, trader);
  await runPurgeNextDay(testContext);

  const records = await firestore.getAll(
    firestore.doc(`orders/${orderId}`),
    firestore.doc(`payouts/${paidPayoutId}`),
  );
  expect(records.map((record) => record.data())).toMatchObject([
    { userId: null, status: 'paid', amountCents: 29_900 },
    { userId: null, status: 'paid', amountCents: 40_000 },
  ]);
});

test("leaves another user's data unchanged", async ({ testContext }) => {
  const { trader } = await testContext.createAccount();
  const { userId: otherUserId } = await testContext.createAccount();
  const expectedRecords = await findRecordsContaining(testContext, [otherUserId]);

  await requestDeletion(testContext, trader);
  await runPurgeNextDay(testContext);

  expect(await findRecordsContaining(testContext, [otherUserId])).toEqual(expectedRecords);
});

test('waits a full day after the request', async ({ testContext }) => {
  const trader = await testContext.createTrader();
  await requestDeletion(testContext, trader);
  await testContext.drainOutbox();

  testContext.clock.advanceTime(PURGE_DELAY_MS - 1);
  await purgeDeletedUsers(testContext.services);

  expect((await testContext.firestore.doc(`users/${trader.id}`).get()).exists).toBe(true);
});

test('waits until MT5 confirms the closure', async ({ testContext }) => {
  const { id, login, trader } = await testContext.createAccount();
  await testContext.mt5.injectFault({ operation: 'closeAccount', kind: 'http_500' });

  await requestDeletion(testContext, trader);
  await runPurgeNextDay(testContext);

  expect((await testContext.getAccount(id)).login).toBe(login);
});

test('restarts a closure that has used up its attempts', async ({ testContext }) => {
  const { login, trader } = await testContext.createAccount();
  await testContext.mt5.injectFault({
    operation: 'closeAccount',
    kind: 'http_500',
    count: MAX_COMMAND_ATTEMPTS,
  });
  await requestDeletion(testContext, trader);
  for (let attempt = 0; attempt < MAX_COMMAND_ATTEMPTS; attempt += 1) {
    await testContext.drainOutbox();
    testContext.clock.advanceTime(HOUR_MS);
  }

  await runPurgeNextDay(testContext);
  await testContext.drainOutbox();

  expect((await testContext.mt5.getAccount(login)).isClosed).toBe(true);
});

describe('when MT5 has not confirmed the closure by the timeout', () => {
  async function purgeWithOpenLogin(testContext: TestContext) {
    const account = await testContext.createAccount();
    await testContext.mt5.injectFault({ operation: 'closeAccount', kind: 'http_500', count: 1 });
    await requestDeletion(testContext, account.trader);
    await testContext.drainOutbox();
    testContext.clock.advanceTime(CLOSURE_TIMEOUT_MS);
    await purgeDeletedUsers(testContext.services);
    return account;
  }

  test('the user is purged', async ({ testContext }) => {
    const { trader } = await purgeWithOpenLogin(testContext);

    expect(await findRecordsContaining(testContext, [trader.id, trader.email])).toEqual([]);
  });

  test('a later attempt still closes the login', async ({ testContext }) => {
    const { login } = await purgeWithOpenLogin(testContext);

    await testContext.drainOutbox();

    expect((await testContext.mt5.getAccount(login)).isClosed).toBe(true);
  });
});

test("an operator's retry of the deletion leaves no user id in the audit log", async ({
  testContext,
}) => {
  const trader = await testContext.createTrader();
  await requestDeletion(testContext, trader);
  const [entry] = await testContext.firestore.collection('outbox').listDocuments();
  await entry.update({ status: 'failed' });
  await testContext.callAs(await testContext.createOperator(), 'retryCommand', {
    entryId: entry.id,
  });

  await runPurgeNextDay(testContext);

  expect(await findRecordsContaining(testContext, [trader.id])).toEqual([]);
});

test('the next run finishes an interrupted purge', async ({ testContext }) => {
  const { trader } = await testContext.createAccount();
  await requestDeletion(testContext, trader);
  vi.spyOn(testContext.auth, 'deleteUser').mockRejectedValueOnce(new Error('Injected failure'));
  await expect(runPurgeNextDay(testContext)).rejects.toThrow(AggregateError);

  await runPurgeNextDay(testContext);

  expect(await findRecordsContaining(testContext, [trader.id])).toEqual([]);
});

test('purges an unverified user whose sign-up wrote no profile', async ({ testContext }) => {
  const trader = await testContext.createTrader({ isEmailVerified: false });
  await testContext.firestore.doc(`users/${trader.id}`).delete();

  await requestDeletion(testContext, trader);
  await runPurgeNextDay(testContext);

  expect(await findRecordsContaining(testContext, [trader.id, trader.email])).toEqual([]);
});

test('purges a user whom an administrator has already removed from Auth', async ({
  testContext,
}) => {
  const trader = await testContext.createTrader();
  await requestDeletion(testContext, trader);
  await testContext.auth.deleteUser(trader.id);

  await runPurgeNextDay(testContext);

  expect(await findRecordsContaining(testContext, [trader.id])).toEqual([]);
});

test("removes an operator's identity from the role list and the audit log", async ({
  testContext,
}) => {
  const operator = await testContext.createOperator();
  const { id: accountId } = await testContext.createAccount();
  await testContext.callAs(operator, 'suspendAccount', { accountId, reason: 'Identity check' });

  await requestDeletion(testContext, operator);
  await runPurgeNextDay(testContext);

  expect(await findRecordsContaining(testContext, [operator.id, operator.email])).toEqual([]);
});

test('a sync that still caches the account cannot write it back', async ({ testContext }) => {
  const { trader } = await testContext.createAccount();
  const cache = new ShardCache(testContext.services, createShard(0, 1));
  await runSyncTick(testContext.services, cache);
  await requestDeletion(testContext, trader);
  await runPurgeNextDay(testContext);

  await runSyncTick(testContext.services, cache);

  expect(await findRecordsContaining(testContext, [trader.id])).toEqual([]);
});
