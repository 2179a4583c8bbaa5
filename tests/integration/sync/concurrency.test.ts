import { GrpcStatus, WriteBatch } from 'firebase-admin/firestore';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { createTickRunner, getPhaseRecord, listEventTypes, runSyncRacing } from './syncFixtures';
import { createBulkAccounts } from '../../support/bulkAccounts';
import { test } from '../../support/integrationTest';
import { listAccountDocuments, listDocuments } from '../../support/storedDocuments';
import type { TestContext } from '../../support/testContext';

describe('overlapping ticks', () => {
  test('a breach is stored and notified once', async ({ testContext }) => {
    const { id, login } = await testContext.createAccount();
    await testContext.mt5.setEquity(login, 949_000);

    await runSyncRacing(testContext, testContext.runSync);

    expect(await listAccountDocuments(testContext, id, 'breaches')).toHaveLength(1);
    expect(await listEventTypes(testContext)).toEqual(['account_failed']);
  });

  test('a trade counts once', async ({ testContext }) => {
    const account = await testContext.createAccount();
    await testContext.mt5.addClosedTrades(account.login, [{ profitCents: 700 }]);

    await Promise.all([testContext.runSync(), testContext.runSync(), testContext.runSync()]);

    expect((await getPhaseRecord(testContext, account)).performance).toMatchObject({
      closedTradeCount: 1,
      grossProfitCents: 700,
    });
  });

  test('a run notices that another one changed an account that it has cached', async ({
    testContext,
  }) => {
    const { id, login } = await testContext.createAccount();
    const runNextTick = createTickRunner(testContext);
    await testContext.mt5.setEquity(login, 990_000);
    await runNextTick();
    await testContext.mt5.setEquity(login, 980_000);
    await testContext.runSync();

    await testContext.mt5.setEquity(login, 990_000);
    await runNextTick();

    expect((await testContext.getAccount(id)).equityCents).toBe(990_000);
  });

  test('a run notices the writes of another one whose heartbeat it has preempted', async ({
    testContext,
  }) => {
    const { id, login } = await testContext.createAccount();
    const runNextTick = createTickRunner(testContext);
    await testContext.mt5.serveRawRecords(login, []);
    await runSyncRacing(testContext, runNextTick);
    expect((await testContext.getAccount(id)).feedIssue).toBe('missing');

    await runNextTick();

    expect((await testContext.getAccount(id)).feedIssue).toBeNull();
  });
});

describe('a suspension during a tick', () => {
  async function runSyncRacingSuspension(testContext: TestContext, accountId: string) {
    const operator = await testContext.createOperator();
    await runSyncRacing(testContext, () =>
      testContext.callAs(operator, 'suspendAccount', { accountId, reason: 'Identity check' }),
    );
  }

  test('is not overwritten', async ({ testContext }) => {
    const { id, login } = await testContext.createAccount();
    await testContext.mt5.setEquity(login, 990_000);

    await runSyncRacingSuspension(testContext, id);

    expect(await testContext.getAccount(id)).toMatchObject({
      status: 'suspended',
      equityCents: 990_000,
    });
  });

  test('does not block another breach in the same batch', async ({ testContext }) => {
    const suspendedAccount = await testContext.createAccount();
    const otherAccount = await testContext.createAccount();
    await testContext.mt5.setEquity(suspendedAccount.login, 955_000);
    await testContext.mt5.setEquity(otherAccount.login, 949_000);

    await runSyncRacingSuspension(testContext, suspendedAccount.id);

    expect((await testContext.getAccount(otherAccount.id)).status).toBe('failed');
  });
});

describe('a crash after the first batch', () => {
  /** 300 accounts close a trade, which needs several batches. */
  async function runCrashingSync(testContext: TestContext) {
    const gateway = testContext.fakes.mt5Gateway;
    for (const { login } of await createBulkAccounts(testContext.services, gateway, 300)) {
      const ledger = gateway.getAccount(login);
      ledger.closeTrade(ledger.openTrade({ profitCents: 100 }).ticket);
    }
    const commitBatch = WriteBatch.prototype.commit;
    const commitSpy = vi
      .spyOn(WriteBatch.prototype, 'commit')
      .mockImplementationOnce(commitBatch)
      .mockRejectedValue(new Error('Injected crash'));
    await expect(testContext.runSync().finally(() => commitSpy.mockRestore())).rejects.toThrow();
  }

  test('the next tick counts every trade once', async ({ testContext }) => {
    await runCrashingSync(testContext);

    await testContext.runSync();

    const phaseRecords = await testContext.firestore.collectionGroup('phaseRecords').get();
    expect(
      phaseRecords.docs.map((snapshot) => snapshot.get('performance.closedTradeCount')),
    ).toEqual(Array(300).fill(1));
  });

  test('no heartbeat is written', async ({ testContext }) => {
    await runCrashingSync(testContext);

    expect(await listDocuments(testContext, 'syncShards')).toEqual([]);
  });

  test('a breach in that tick is already stored', async ({ testContext }) => {
    const { id, login } = await testContext.createAccount();
    await testContext.mt5.setEquity(login, 949_000);

    await runCrashingSync(testContext);

    expect((await testContext.getAccount(id)).status).toBe('failed');
  });
});

test('an account that Firestore refuses to write is flagged with the cause', async ({
  testContext,
}) => {
  const { id, login } = await testContext.createAccount();
  await testContext.mt5.setEquity(login, 990_000);
  const error = Object.assign(new Error('Transaction too big'), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
  const commitSpy = vi.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(error);
  onTestFinished(() => commitSpy.mockRestore());

  await testContext.runSync();

  expect(await listDocuments(testContext, 'syncErrors')).toMatchObject([
    { accountId: id, cause: 'Transaction too big' },
  ]);
});
