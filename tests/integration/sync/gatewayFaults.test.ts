import { range } from 'es-toolkit';
import { describe, expect, onTestFinished } from 'vitest';

import { createTickRunner, getPhaseRecord, getUpdatedAt } from './syncFixtures';
import { formatServerTime } from '../../../dev/fakes/mt5/fakeTrade';
import { getAccountCollection } from '../../../functions/src/database/collections';
import { createRecord } from '../../../packages/domain/src/testing/feedFixtures';
import { createBulkAccounts } from '../../support/bulkAccounts';
import { test } from '../../support/integrationTest';
import { listDocuments } from '../../support/storedDocuments';
import { createTestContext, type TestContext } from '../../support/testContext';

test.for(['timeout', 'http_500', 'malformed_json'] as const)(
  'the tick after a gateway %s imports the trade that closed meanwhile',
  async (kind) => {
    const testContext = await createTestContext({ gatewayTimeoutMs: 2000 });
    onTestFinished(testContext.close);
    const account = await testContext.createAccount();
    const runNextTick = createTickRunner(testContext);
    await testContext.mt5.addClosedTrades(account.login, [{ profitCents: 700 }]);
    await testContext.mt5.injectFault({ operation: 'readRecords', kind, count: 1 });

    await runNextTick();
    expect(await listDocuments(testContext, 'syncErrors')).toMatchObject([
      { kind: 'gateway_error' },
    ]);
    await runNextTick();

    expect(await testContext.getAccount(account.id)).toMatchObject({
      status: 'active',
      balanceCents: 1_000_700,
    });
    expect((await getPhaseRecord(testContext, account)).performance.closedTradeCount).toBe(1);
  },
);

test('an outage does not advance the update time', async ({ testContext }) => {
  const { id } = await testContext.createAccount();
  const syncedAt = testContext.clock.now();
  await testContext.mt5.injectFault({ operation: 'readRecords', kind: 'http_500' });

  await createTickRunner(testContext)();

  expect(await getUpdatedAt(testContext, id)).toBe(syncedAt);
});

test.for([
  { description: 'a missing record', issue: 'missing', offsetsMs: [], fields: {} },
  { description: 'null equity', issue: 'rejected', offsetsMs: [60_000], fields: { equity: null } },
  {
    description: 'unexplained zeros',
    issue: 'rejected',
    offsetsMs: [60_000],
    fields: { balance: 0 },
  },
  {
    description: 'a record from the future',
    issue: 'rejected',
    offsetsMs: [361_000],
    fields: { equity: 9000 },
  },
  { description: 'an old record', issue: 'stale', offsetsMs: [-1000], fields: { equity: 9000 } },
])(
  '$description flags the account and leaves its figures and update time',
  async ({ issue, offsetsMs, fields }, { testContext }) => {
    const { id, login } = await testContext.createAccount();
    const syncedAt = testContext.clock.now();
    const records = offsetsMs.map((offsetMs) =>
      createRecord(formatServerTime(syncedAt + offsetMs), { login, ...fields }),
    );
    await testContext.mt5.serveRawRecords(login, records);

    testContext.clock.advanceTime(60_000);
    await testContext.runSync();

    expect(await testContext.getAccount(id)).toMatchObject({
      status: 'active',
      equityCents: 1_000_000,
      feedIssue: issue,
    });
    expect(await getUpdatedAt(testContext, id)).toBe(syncedAt);
  },
);

test('the next valid record clears the flag', async ({ testContext }) => {
  const { id, login } = await testContext.createAccount();
  const runNextTick = createTickRunner(testContext);
  await testContext.mt5.serveRawRecords(login, []);
  await runNextTick();

  await runNextTick();

  expect((await testContext.getAccount(id)).feedIssue).toBeNull();
});

test('one invalid record among 500 is reported and blocks no other account', async ({
  testContext,
}) => {
  const { id, login } = await testContext.createAccount();
  await createBulkAccounts(testContext.services, testContext.fakes.mt5Gateway, 499);
  await testContext.mt5.serveRawRecords(login, [{ login, balance: '' }, null, 'text']);

  await testContext.runSync();

  const accounts = await listDocuments(testContext, 'accounts');
  expect(
    accounts.filter((account) => account.lastSyncAt !== null && account.feedIssue === null),
  ).toHaveLength(499);
  expect(await listDocuments(testContext, 'syncErrors')).toMatchObject([
    { accountId: id, cause: expect.stringMatching(/^balance: /) },
  ]);
});

test('one failed gateway request of two flags only its own logins', async ({ testContext }) => {
  await createBulkAccounts(testContext.services, testContext.fakes.mt5Gateway, 1000);
  await testContext.mt5.injectFault({ operation: 'readRecords', kind: 'http_500', count: 1 });

  await testContext.runSync();

  const accounts = await listDocuments(testContext, 'accounts');
  expect(accounts.filter(({ feedIssue }) => feedIssue === 'missing')).toHaveLength(500);
});

test('a breach in the second of three records for one login is not missed', async ({
  testContext,
}) => {
  const { id, login } = await testContext.createAccount();
  const records = [9900, 9400, 9900].map((equity, index) =>
    createRecord(formatServerTime(testContext.clock.now() + 1000 + index), { login, equity }),
  );
  await testContext.mt5.serveRawRecords(login, records);

  await testContext.runSync();

  expect(await testContext.getAccount(id)).toMatchObject({
    status: 'failed',
    equityCents: 940_000,
  });
});

test('5,000 trades in one record are all stored and counted', async ({ testContext }) => {
  const account = await testContext.createAccount();
  await testContext.mt5.addClosedTrades(
    account.login,
    range(5000).map(() => ({ profitCents: 1 })),
  );

  await testContext.runSync();

  const storedTrades = await getAccountCollection(testContext.firestore, account.id, 'trades')
    .count()
    .get();
  expect(storedTrades.data().count).toBe(5000);
  expect((await getPhaseRecord(testContext, account)).performance.closedTradeCount).toBe(5000);
});

test('an account is flagged while a record from the near future makes it ignore current ones', async ({
  testContext,
}) => {
  const { id, login } = await testContext.createAccount();
  const serverTime = formatServerTime(testContext.clock.now() + 4 * 60_000);
  await testContext.mt5.serveRawRecords(login, [createRecord(serverTime, { login, equity: 9990 })]);
  await testContext.runSync();

  testContext.clock.advanceTime(60_000);
  await testContext.runSync();

  expect((await testContext.getAccount(id)).feedIssue).toBe('stale');
});

test('a lagging record is dated by its own time', async ({ testContext }) => {
  const { id, login } = await testContext.createAccount();
  const recordedAt = testContext.clock.now() + 40_000;
  await testContext.mt5.serveRawRecords(login, [
    createRecord(formatServerTime(recordedAt), { login }),
  ]);

  testContext.clock.advanceTime(60_000);
  await testContext.runSync();

  expect(await getUpdatedAt(testContext, id)).toBe(recordedAt);
});

describe('after a tick that confirmed only other accounts', () => {
  async function omitOneRecord(testContext: TestContext) {
    await testContext.createAccount();
    const { id, login } = await testContext.createAccount();
    const syncedAt = testContext.clock.now();
    const runNextTick = createTickRunner(testContext);
    await testContext.mt5.serveRawRecords(login, []);
    await runNextTick();
    return { id, login, syncedAt, runNextTick };
  }

  test('a repetition of the last record does not advance the update time', async ({
    testContext,
  }) => {
    const { id, login, syncedAt, runNextTick } = await omitOneRecord(testContext);
    await testContext.mt5.serveRawRecords(login, [
      createRecord(formatServerTime(syncedAt), { login }),
    ]);

    await runNextTick();

    expect(await getUpdatedAt(testContext, id)).toBe(syncedAt);
  });

  test('a breach in a delayed record is not missed', async ({ testContext }) => {
    const { id, login, syncedAt, runNextTick } = await omitOneRecord(testContext);
    await testContext.mt5.serveRawRecords(login, [
      createRecord(formatServerTime(syncedAt + 1000), { login, equity: 9900 }),
      createRecord(formatServerTime(syncedAt + 2000), { login, equity: 9400 }),
    ]);

    await runNextTick();

    expect((await testContext.getAccount(id)).status).toBe('failed');
  });
});
