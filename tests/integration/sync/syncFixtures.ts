import { getDataUpdatedAt, type TradingAccount } from '@phasecrest/domain';

import { getAccountCollection } from '../../../functions/src/database/collections';
import { requireDocument } from '../../../functions/src/database/documents';
import { TICK_INTERVAL_MS } from '../../../functions/src/sync/runSyncMinute';
import { runSyncTick } from '../../../functions/src/sync/runSyncTick';
import { ShardCache } from '../../../functions/src/sync/ShardCache';
import { createShard } from '../../../functions/src/sync/sharding';
import { listDocuments } from '../../support/storedDocuments';
import type { TestContext } from '../../support/testContext';

/** Returns a function that advances the clock by 10 s and runs a tick with one cache, as a scheduled run does. */
export function createTickRunner({ services, clock }: TestContext, shard = createShard(0, 1)) {
  const cache = new ShardCache(services, shard);
  return () => {
    clock.advanceTime(TICK_INTERVAL_MS);
    return runSyncTick(services, cache);
  };
}

/** Runs a tick in which `runAction` falls between the gateway's response and the commit. */
export function runSyncRacing({ services }: TestContext, runAction: () => Promise<unknown>) {
  const mt5Gateway: typeof services.mt5Gateway = {
    ...services.mt5Gateway,
    async readRecords(requests) {
      const records = await services.mt5Gateway.readRecords(requests);
      await runAction();
      return records;
    },
  };
  return runSyncTick({ ...services, mt5Gateway }, new ShardCache(services, createShard(0, 1)));
}

export async function getPhaseRecord({ firestore }: TestContext, { id, phase }: TradingAccount) {
  return (await requireDocument(getAccountCollection(firestore, id, 'phaseRecords').doc(phase)))
    .data;
}

/** The types of the notifications that the sync created. */
export async function listEventTypes(testContext: TestContext) {
  const notifications = await listDocuments(testContext, 'notifications');
  return notifications.map(({ type }) => type).filter((type) => type !== 'account_ready');
}

export async function getUpdatedAt(testContext: TestContext, accountId: string) {
  return getDataUpdatedAt(
    await testContext.getAccount(accountId),
    await listDocuments(testContext, 'syncShards'),
  );
}
