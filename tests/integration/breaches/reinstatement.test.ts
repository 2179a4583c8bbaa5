import { DAY_MS, MINUTE_MS, SECOND_MS } from '@phasecrest/domain';
import { expect } from 'vitest';

import { closePositions, REASON, test } from './breachTest';
import { breachAccount, getBreach } from '../../support/breachFixtures';
import { registerDevice } from '../../support/pushFixtures';
import { listAccountDocuments, listDocuments } from '../../support/storedDocuments';
import { getTicket } from '../../support/ticketFixtures';
import { createTickRunner, getPhaseRecord } from '../sync/syncFixtures';

test.beforeEach(({ testContext, account }) => closePositions(testContext, account));

test('keeps the evidence and adds the decision', async ({ testContext, account, client }) => {
  const breach = await getBreach(testContext, account.id);

  await client.reinstateAccount();

  expect(await getBreach(testContext, account.id)).toEqual({
    ...breach,
    decision: { outcome: 'reinstated', reason: REASON, decidedAt: testContext.clock.now() },
  });
});

test('reopens the phase record', async ({ testContext, account, client }) => {
  await client.reinstateAccount();

  expect(await getPhaseRecord(testContext, account)).toMatchObject({
    result: 'in_progress',
    endedAt: null,
    finalFigures: null,
  });
});

test('enables MT5 trading', async ({ testContext, account, client }) => {
  await client.reinstateAccount();
  await testContext.drainOutbox();

  expect((await testContext.mt5.getAccount(account.login)).isTradingEnabled).toBe(true);
});

test('restarts the daily limit from the fresh record, also days later', async ({
  testContext,
  account,
  client,
}) => {
  testContext.clock.advanceTime(3 * DAY_MS);

  await client.reinstateAccount();

  expect(await testContext.getAccount(account.id)).toMatchObject({
    serverDay: '2026-04-18',
    dayStartEquityCents: 953_000,
    isDayStartEstimated: false,
    lastSyncAt: testContext.clock.now(),
    feedIssue: null,
  });
});

test('a reinstatement just before midnight starts the next day from its equity', async ({
  testContext,
  account,
  client,
}) => {
  const runTick = createTickRunner(testContext);
  const { nextResetAt } = await testContext.getAccount(account.id);
  testContext.clock.setTime(nextResetAt - SECOND_MS);

  await client.reinstateAccount();
  await runTick();

  expect(await testContext.getAccount(account.id)).toMatchObject({
    serverDay: '2026-04-16',
    dayStartEquityCents: 953_000,
  });
});

test('a running sync follows the account again', async ({ testContext, account, client }) => {
  const runTick = createTickRunner(testContext);
  testContext.clock.advanceTime(MINUTE_MS);
  await runTick();

  await client.reinstateAccount();
  await testContext.drainOutbox();
  await testContext.mt5.setEquity(account.login, 940_000);
  await runTick();

  expect(await testContext.getAccount(account.id)).toMatchObject({
    status: 'active',
    equityCents: 940_000,
  });
});

test('a record with the full history imports each trade once', async ({
  testContext,
  account,
  client,
}) => {
  await testContext.mt5.setFeedMode(account.login, 'full_history');

  await client.reinstateAccount();
  await testContext.runSync();

  expect(await listAccountDocuments(testContext, account.id, 'trades')).toHaveLength(2);
  expect((await testContext.getAccount(account.id)).monthlyResult?.netProfitCents).toBe(-47_000);
});

test('a stored trade that repeats with a later close time is imported once', async ({
  testContext,
  account,
  client,
}) => {
  const [storedTrade] = testContext.fakes.mt5Gateway.getAccount(account.login).closedTrades;
  storedTrade.closeTime = testContext.clock.now();
  await testContext.mt5.setFeedMode(account.login, 'full_history');

  await client.reinstateAccount();

  expect(await listAccountDocuments(testContext, account.id, 'trades')).toHaveLength(2);
});

test('sends one push if the breach has a review ticket', async ({
  testContext,
  account,
  client,
}) => {
  await client.requestReview();
  const { token } = await registerDevice(testContext, account.trader);

  await client.reinstateAccount();
  await testContext.drainOutbox();

  expect(await testContext.inbox.listPushes(token)).toMatchObject([
    { title: 'Your account is reinstated' },
  ]);
});

test('concurrent calls and a retry audit and notify once', async ({
  testContext,
  account,
  client,
}) => {
  await Promise.all([client.reinstateAccount(), client.reinstateAccount()]);
  await client.reinstateAccount();

  const notifications = await listDocuments(testContext, 'notifications');
  expect(notifications.filter(({ title }) => title === 'Your account is reinstated')).toHaveLength(
    1,
  );
  expect(await listDocuments(testContext, 'auditLog')).toMatchObject([
    {
      action: 'reinstateAccount',
      operatorId: client.operator.id,
      targetId: account.id,
      note: REASON,
      details: { breachId: '1', previousEquityCents: 949_000, equityCents: 953_000 },
    },
  ]);
});

test('reverses an upheld breach and says so in the ticket', async ({ testContext, client }) => {
  const { ticketId } = await client.requestReview();
  await client.upholdBreach();

  await client.reinstateAccount({ reason: 'The price provider confirmed the error.' });

  expect((await getTicket(testContext, ticketId)).replies.at(-1)?.text).toBe(
    'We reviewed the breach and reinstated your account.\n\nThe price provider confirmed the error.',
  );
});

test('a second breach has its own evidence', async ({ testContext, account, client }) => {
  await client.reinstateAccount();
  await testContext.drainOutbox();

  await breachAccount(testContext, account, 902_000);

  expect(await listAccountDocuments(testContext, account.id, 'breaches')).toMatchObject([
    { id: '1', equityCents: 949_000, thresholdCents: 950_000, decision: { outcome: 'reinstated' } },
    { id: '2', equityCents: 902_000, thresholdCents: 903_000, decision: null },
  ]);
});

test('a second breach has its own review ticket', async ({ testContext, account, client }) => {
  await client.requestReview();
  await client.reinstateAccount();
  await testContext.drainOutbox();
  await breachAccount(testContext, account, 902_000);

  await client.requestReview({ breachId: '2' });

  expect(await listDocuments(testContext, 'tickets')).toMatchObject([
    { breachReference: { breachId: '1' } },
    { breachReference: { breachId: '2' } },
  ]);
});
