import { MINUTE_MS } from '@phasecrest/domain';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { createTickRunner, getUpdatedAt, runSyncRacing } from './syncFixtures';
import { createShard } from '../../../functions/src/sync/sharding';
import { createBulkAccounts } from '../../support/bulkAccounts';
import { countOperations } from '../../support/countOperations';
import { test } from '../../support/integrationTest';
import { listDocuments } from '../../support/storedDocuments';
import type { TestContext } from '../../support/testContext';

/** Returns the id of an active account that no tick has read. */
async function activateAccount(testContext: TestContext) {
  const product = await testContext.createProduct();
  const accountId = await testContext.purchaseAccount(await testContext.createTrader(), product.id);
  await testContext.drainOutbox();
  return accountId;
}

describe('an account that is activated after the shard was loaded', () => {
  test('is synced by the next tick', async ({ testContext }) => {
    const runNextTick = createTickRunner(testContext);
    await runNextTick();
    const accountId = await activateAccount(testContext);

    await runNextTick();

    expect(await getUpdatedAt(testContext, accountId)).toBe(testContext.clock.now());
  });

  test.for([
    { description: 'the same shard', otherShard: createShard(0, 1) },
    { description: 'an overlapping shard', otherShard: { ...createShard(0, 1), index: 1 } },
  ])(
    'is synced although a run of $description has deleted its revision',
    async ({ otherShard }, { testContext }) => {
      const runNextTick = createTickRunner(testContext);
      await runNextTick();
      const { id, login } = await testContext.getAccount(await activateAccount(testContext));
      await createTickRunner(testContext, otherShard)();
      await testContext.mt5.setEquity(login ?? '', 949_000);

      await runNextTick();

      expect((await testContext.getAccount(id)).status).toBe('failed');
    },
  );

  test('is read only once', async ({ testContext }) => {
    const runNextTick = createTickRunner(testContext);
    await runNextTick();
    const idleCounts = await countOperations(runNextTick);
    await activateAccount(testContext);
    await runNextTick();

    expect(await countOperations(runNextTick)).toEqual(idleCounts);
  });

  test('keeps its revision through the tick that is in progress', async ({ testContext }) => {
    await testContext.createAccount();

    await runSyncRacing(testContext, () => activateAccount(testContext));

    expect((await testContext.firestore.collection('accountRevisions').get()).size).toBe(1);
  });
});

test('a running sync reloads its shard after ten minutes', async ({ testContext }) => {
  const runNextTick = createTickRunner(testContext);
  await runNextTick();
  const [unrevisedAccount] = await createBulkAccounts(
    testContext.services,
    testContext.fakes.mt5Gateway,
    1,
  );

  testContext.clock.advanceTime(10 * MINUTE_MS);
  await runNextTick();

  expect(await getUpdatedAt(testContext, unrevisedAccount.id)).toBe(testContext.clock.now());
});

test('every shard writes its heartbeat after the shard count rises from two to four', async ({
  testContext,
}) => {
  for (const index of range(2)) await createTickRunner(testContext, createShard(index, 2))();

  for (const index of range(4)) await createTickRunner(testContext, createShard(index, 4))();

  const heartbeats = await listDocuments(testContext, 'syncShards');
  expect(heartbeats.map(({ firstBucket }) => firstBucket)).toEqual([0, 256, 512, 768]);
});
