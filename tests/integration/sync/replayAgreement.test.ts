import { createPhaseFigures, replayRecords, type AccountState } from '@phasecrest/domain';
import { omit, pick } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';

import { getPhaseRecord } from './syncFixtures';
import { runSyncTick } from '../../../functions/src/sync/runSyncTick';
import { ShardCache } from '../../../functions/src/sync/ShardCache';
import { createShard } from '../../../functions/src/sync/sharding';
import {
  convertToFullHistory,
  feedArbitrary,
} from '../../../packages/domain/src/testing/feedArbitrary';
import {
  createClosedTrade,
  createOpenTrade,
  createRecord,
  createServerTime,
} from '../../../packages/domain/src/testing/feedFixtures';
import { createBulkAccounts } from '../../support/bulkAccounts';
import { test } from '../../support/integrationTest';
import type { TestContext } from '../../support/testContext';

/** An unchanged account does not store `lastRecordAt`. */
const COMPARED_FIELDS = [
  'status',
  'monthlyResult',
  ...Object.keys(omit(createPhaseFigures(0), ['lastRecordAt'])),
] as (keyof AccountState)[];

/** Delivers each record to one tick, by default with an empty cache. Returns the stored result beside the replay's. */
async function syncAndReplay(
  testContext: TestContext,
  feed: { serverTime: string }[],
  runTick = testContext.runSync,
) {
  const [account] = await createBulkAccounts(testContext.services, testContext.fakes.mt5Gateway, 1);
  const records = feed.map((record) => ({ ...record, login: account.login }));
  for (const record of records) {
    testContext.clock.setTime(Date.parse(record.serverTime));
    await testContext.mt5.serveRawRecords(account.login, [record]);
    await runTick();
  }
  const replay = replayRecords(account, records);
  const { performance } = await getPhaseRecord(testContext, account);
  return {
    stored: { ...pick(await testContext.getAccount(account.id), COMPARED_FIELDS), performance },
    replayed: { ...pick(replay.account, COMPARED_FIELDS), performance: replay.performance },
  };
}

function createFloatingRecord(serverTime: string, profit: number) {
  return createRecord(serverTime, {
    equity: 10_000 + profit,
    trades: [createOpenTrade(1, 5, profit)],
  });
}

test('a weekend price gap breaches an account that was unchanged for two days', async ({
  testContext,
}) => {
  const { stored, replayed } = await syncAndReplay(testContext, [
    createFloatingRecord(createServerTime(5, '22:00:00'), 300),
    createFloatingRecord(createServerTime(6, '00:00:05'), 300),
    createFloatingRecord(createServerTime(7, '00:00:05'), 300),
    createFloatingRecord(createServerTime(7, '23:59:55'), 300),
    createFloatingRecord(createServerTime(8, '00:00:05'), -250),
  ]);

  expect(stored).toMatchObject({
    status: 'failed',
    dayStartEquityCents: 1_030_000,
    isDayStartEstimated: false,
  });
  expect(stored).toEqual(replayed);
});

test('an outage across midnight causes no false breach', async ({ testContext }) => {
  const { id, login } = await testContext.createAccount();
  await testContext.mt5.setEquity(login, 1_030_000);
  await testContext.runSync();
  const midnight = (await testContext.getAccount(id)).nextResetAt ?? 0;
  await testContext.mt5.injectFault({ operation: 'readRecords', kind: 'http_500', count: 1 });
  await testContext.mt5.setEquity(login, 975_000);

  for (const time of [midnight - 5000, midnight + 5000]) {
    testContext.clock.setTime(time);
    await testContext.runSync();
  }

  expect(await testContext.getAccount(id)).toMatchObject({
    status: 'active',
    dayStartEquityCents: 975_000,
    isDayStartEstimated: true,
  });
});

test('the heartbeat does not date an account whose record before midnight was rejected', async ({
  testContext,
}) => {
  await testContext.createAccount();

  const { stored, replayed } = await syncAndReplay(testContext, [
    createFloatingRecord(createServerTime(5, '22:00:00'), 300),
    createRecord(createServerTime(5, '23:59:55'), { equity: null }),
    createFloatingRecord(createServerTime(6, '00:00:05'), -250),
  ]);

  expect(stored.status).toBe('active');
  expect(stored).toEqual(replayed);
});

test('repeated and late trades give the replay’s statistics', async ({ testContext }) => {
  const [firstWin, lateLoss, secondWin] = [
    createClosedTrade('a/1', 1, 20),
    createClosedTrade(2, 2, -5),
    createClosedTrade(3, 3, 20),
  ];

  const { stored, replayed } = await syncAndReplay(testContext, [
    createRecord(createServerTime(3), { trades: [firstWin, secondWin] }),
    createRecord(createServerTime(4), { trades: [lateLoss, secondWin] }),
    createRecord(createServerTime(5), { trades: [firstWin, lateLoss, secondWin] }),
    createRecord(createServerTime(6), { trades: [createOpenTrade(3, 3, 20)] }),
  ]);

  expect(stored.performance).toMatchObject({ closedTradeCount: 3, longestWinStreak: 1 });
  expect(stored).toEqual(replayed);
});

test('a stored trade that repeats with a later close time counts once', async ({ testContext }) => {
  const amendedTrade = createClosedTrade(1, 1, 20, { closeTime: createServerTime(1, '11:00:01') });

  const { stored, replayed } = await syncAndReplay(testContext, [
    createRecord(createServerTime(1), { trades: [createClosedTrade(1, 1, 20)] }),
    createRecord(createServerTime(2), { trades: [amendedTrade, createClosedTrade(2, 2, -5)] }),
  ]);

  expect(stored.performance.closedTradeCount).toBe(2);
  expect(stored).toEqual(replayed);
});

test('a trade adds to its day’s result and keeps the other days', async ({ testContext }) => {
  const { stored } = await syncAndReplay(testContext, [
    createRecord(createServerTime(1), { trades: [createClosedTrade(1, 1, 20)] }),
    createRecord(createServerTime(2), { trades: [createClosedTrade(2, 2, -5)] }),
    createRecord(createServerTime(3), { trades: [createClosedTrade(3, 2, 30)] }),
  ]);

  expect(stored.performance.byDay).toMatchObject({
    '2027-03-01': { tradeCount: 1, netProfitCents: 2000 },
    '2027-03-02': { tradeCount: 2, netProfitCents: 2500 },
  });
});

test.for(fc.sample(feedArbitrary, { seed: 77, numRuns: 8 }).map((feed) => ({ feed })))(
  'generated feed %#, repeated and with full history, gives the replay’s result',
  async ({ feed }, { testContext }) => {
    const repeatedFeed = convertToFullHistory(feed).flatMap((record) => [record, record]);

    const { stored, replayed } = await syncAndReplay(testContext, repeatedFeed);

    expect(stored).toEqual(replayed);
  },
);

test.for([
  { description: 'starts the new day', lastProfit: 300 },
  { description: 'dates the equity before midnight', lastProfit: -250 },
])('with a warm cache, a repeated record $description', async ({ lastProfit }, { testContext }) => {
  const cache = new ShardCache(testContext.services, createShard(0, 1));
  const feed = [
    createFloatingRecord(createServerTime(5, '23:55:00'), 300),
    createFloatingRecord(createServerTime(5, '23:59:55'), 300),
    createFloatingRecord(createServerTime(6, '00:00:05'), lastProfit),
  ];

  const { stored, replayed } = await syncAndReplay(testContext, feed, () =>
    runSyncTick(testContext.services, cache),
  );

  expect(stored.dayStartEquityCents).toBe(1_030_000);
  expect(stored).toEqual(replayed);
});

test.for(fc.sample(feedArbitrary, { seed: 78, numRuns: 4 }).map((feed) => ({ feed })))(
  'generated feed %# gives the replay’s result with a warm cache',
  async ({ feed }, { testContext }) => {
    const cache = new ShardCache(testContext.services, createShard(0, 1));

    const { stored, replayed } = await syncAndReplay(testContext, feed, () =>
      runSyncTick(testContext.services, cache),
    );

    expect(stored).toEqual(replayed);
  },
);
