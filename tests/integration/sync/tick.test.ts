import { describe, expect } from 'vitest';

import { createTickRunner, getPhaseRecord, getUpdatedAt, listEventTypes } from './syncFixtures';
import { runSyncMinute } from '../../../functions/src/sync/runSyncMinute';
import { ShardCache } from '../../../functions/src/sync/ShardCache';
import { createShard } from '../../../functions/src/sync/sharding';
import { createBulkAccounts } from '../../support/bulkAccounts';
import { countOperations } from '../../support/countOperations';
import { test } from '../../support/integrationTest';
import { listAccountDocuments, listDocuments } from '../../support/storedDocuments';
import type { TestContext } from '../../support/testContext';

describe('breach', () => {
  test('the status, phase result, evidence and notification are stored by one tick', async ({
    testContext,
  }) => {
    const account = await testContext.createAccount();
    await testContext.mt5.setEquity(account.login, 949_000);

    await testContext.runSync();

    expect((await testContext.getAccount(account.id)).status).toBe('failed');
    expect((await getPhaseRecord(testContext, account)).result).toBe('failed');
    expect(await listAccountDocuments(testContext, account.id, 'breaches')).toMatchObject([
      { id: '1', equityCents: 949_000, thresholdCents: 950_000 },
    ]);
    expect(await listEventTypes(testContext)).toEqual(['account_failed']);
  });

  test('MT5 trading is disabled and the positions are closed', async ({ testContext }) => {
    const { login } = await testContext.createAccount();
    await testContext.mt5.setEquity(login, 949_000);

    await testContext.runSync();
    await testContext.drainOutbox();

    expect(await testContext.mt5.getAccount(login)).toMatchObject({
      isTradingEnabled: false,
      openTrades: [],
    });
  });
});

describe('unchanged account', () => {
  test('the tick writes only the heartbeat', async ({ testContext }) => {
    await testContext.createAccount();

    expect((await countOperations(createTickRunner(testContext))).writeCount).toBe(1);
  });

  test('the heartbeat keeps its data current', async ({ testContext }) => {
    const { id } = await testContext.createAccount();

    await createTickRunner(testContext)();

    expect(await getUpdatedAt(testContext, id)).toBe(testContext.clock.now());
  });

  test('a repeated full history costs no more than an incremental record', async ({
    testContext,
  }) => {
    const { login } = await testContext.createAccount();
    await testContext.mt5.addClosedTrades(login, [{ profitCents: 100 }, { profitCents: -40 }]);
    await testContext.runSync();
    const incrementalCounts = await countOperations(testContext.runSync);

    await testContext.mt5.setFeedMode(login, 'full_history');

    expect(await countOperations(testContext.runSync)).toEqual(incrementalCounts);
  });
});

test('a chart bucket is written once it ends, with its lowest equity', async ({ testContext }) => {
  const { id, login } = await testContext.createAccount();
  const runNextTick = createTickRunner(testContext);
  for (const equityCents of [980_000, 1_010_000]) {
    await testContext.mt5.setEquity(login, equityCents);
    await runNextTick();
  }

  testContext.clock.advanceTime(5 * 60_000);
  await testContext.mt5.setEquity(login, 1_020_000);
  await runNextTick();

  expect(await listAccountDocuments(testContext, id, 'equityPoints')).toMatchObject([
    { resolution: 'm5', equityCents: 1_010_000, lowEquityCents: 980_000 },
  ]);
});

test('three shards together write each account once', async ({ testContext }) => {
  await createBulkAccounts(testContext.services, testContext.fakes.mt5Gateway, 30);

  const { writeCount } = await countOperations(() =>
    Promise.all([0, 1, 2].map((index) => createTickRunner(testContext, createShard(index, 3))())),
  );

  const accounts = await listDocuments(testContext, 'accounts');
  expect(accounts.filter(({ lastSyncAt }) => lastSyncAt === null)).toEqual([]);
  expect(writeCount).toBe(30 + 3);
});

describe('scheduled run', () => {
  async function listTickOffsetSeconds(testContext: TestContext, tickDurationMs: number) {
    const { services, clock } = testContext;
    await testContext.createAccount();
    const startedAt = clock.now();
    const offsetSeconds: number[] = [];
    const mt5Gateway = {
      ...services.mt5Gateway,
      async readRecords() {
        offsetSeconds.push((clock.now() - startedAt) / 1000);
        clock.advanceTime(tickDurationMs);
        return [];
      },
    };
    const cache = new ShardCache(services, createShard(0, 1));
    await runSyncMinute({ ...services, mt5Gateway }, cache, async (durationMs) =>
      clock.advanceTime(durationMs),
    );
    return offsetSeconds;
  }

  test('six ticks start at absolute deadlines', async ({ testContext }) => {
    expect(await listTickOffsetSeconds(testContext, 3000)).toEqual([0, 10, 20, 30, 40, 50]);
  });

  test('a slow tick drops the deadline that it overran', async ({ testContext }) => {
    expect(await listTickOffsetSeconds(testContext, 12_000)).toEqual([0, 20, 40]);
  });
});
