import { chunk } from 'es-toolkit';

import { fetchRecords, LOGINS_PER_REQUEST } from './fetchRecords';
import { mapToCompletion } from './mapToCompletion';
import { findRepetitionTime } from './repeatedRecords';
import type { AccountDocument, ShardCache } from './ShardCache';
import { syncDeliveries, type Delivery } from './syncDeliveries';
import { writeSyncError } from './syncErrors';
import { getErrorMessage } from '../errorMessage';
import type { Services } from '../services';

const CONCURRENT_REQUESTS = 5;

interface FailedRequest {
  accounts: AccountDocument[];
  cause: string;
}

/** A login normally has one record. Further ones are applied in the order of the response. */
async function syncRecords(
  services: Services,
  cache: ShardCache,
  accounts: AccountDocument[],
  rawRecordsByLogin: Map<string, unknown[]>,
): Promise<void> {
  const receivedAt = services.clock.now();
  const roundCount = Math.max(1, ...[...rawRecordsByLogin.values()].map(({ length }) => length));
  for (let index = 0; index < roundCount; index += 1) {
    const deliveries: Delivery[] = [];
    for (const { data } of accounts) {
      const account = cache.getAccount(data.id);
      const rawRecord = rawRecordsByLogin.get(data.login ?? '')?.[index];
      if (account === undefined || (index > 0 && rawRecord === undefined)) continue;

      const repeatedAt = findRepetitionTime(account, rawRecord, receivedAt);
      if (repeatedAt === null) deliveries.push({ account, rawRecord });
      else cache.advanceRecordTime(account, repeatedAt, receivedAt);
    }
    await syncDeliveries({ services, cache, receivedAt }, deliveries);
  }
}

async function pollAccounts(
  services: Services,
  cache: ShardCache,
  accounts: AccountDocument[],
): Promise<FailedRequest | null> {
  let rawRecordsByLogin: Map<string, unknown[]>;
  try {
    rawRecordsByLogin = await fetchRecords(
      services.mt5Gateway,
      accounts.map(({ data }) => data),
    );
  } catch (error) {
    return { accounts, cause: getErrorMessage(error) };
  }
  await syncRecords(services, cache, accounts, rawRecordsByLogin);
  return null;
}

async function reportGatewayError(
  services: Services,
  shardIndex: number,
  cause: string,
): Promise<void> {
  const batch = services.firestore.batch();
  writeSyncError(services, batch, {
    kind: 'gateway_error',
    cause,
    shardIndex,
    accountId: null,
    userId: null,
    login: null,
  });
  await batch.commit();
}

async function pollShard(services: Services, cache: ShardCache): Promise<void> {
  const polledAt = services.clock.now();
  const groups = chunk(cache.getAccounts(), LOGINS_PER_REQUEST);
  const results = await mapToCompletion(groups, CONCURRENT_REQUESTS, (accounts) =>
    pollAccounts(services, cache, accounts),
  );
  const failedRequests = results.filter((result) => result !== null);

  if (failedRequests[0] !== undefined) {
    await reportGatewayError(services, cache.shard.index, failedRequests[0].cause);
    // In a total outage the heartbeat's age shows the delay, which saves flagging every account.
    if (failedRequests.length === groups.length) return;
    await syncRecords(
      services,
      cache,
      failedRequests.flatMap(({ accounts }) => accounts),
      new Map(),
    );
  }
  await cache.writeHeartbeat(polledAt);
}

/** Polls the gateway once for the cache's shard. Concurrent ticks must not share a `cache`. */
export async function runSyncTick(services: Services, cache: ShardCache): Promise<void> {
  try {
    await cache.refresh();
    await pollShard(services, cache);
  } catch (error) {
    cache.invalidate();
    throw error;
  }
}
