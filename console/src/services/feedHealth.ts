import {
  containsBucket,
  SYNC_BUCKET_COUNT,
  type FeedIssue,
  type ShardHeartbeat,
  type SyncError,
} from '@phasecrest/domain';
import { getDocsFromServer, limit, query, where } from 'firebase/firestore';

import type { ConsoleServices } from './consoleServices';
import { getCollection } from './firebase/collections';
import { fetchPage, type Page, type PageCursor } from './firebase/pages';
import { countDocuments } from './firebase/queries';

const FEED_ISSUES: FeedIssue[] = ['missing', 'rejected', 'stale'];
const ERROR_PAGE_SIZE = 5;

interface IndexedHeartbeat extends ShardHeartbeat {
  shardIndex: number;
}

export interface ShardHealth extends IndexedHeartbeat {
  /** Active accounts whose latest record was missing, rejected or stale. */
  affectedAccountCount: number;
}

/** Lowering the shard count leaves the removed shards' heartbeats behind, after the one that holds the last bucket. */
export function selectCurrentShards(heartbeats: IndexedHeartbeat[]): IndexedHeartbeat[] {
  const sortedHeartbeats = heartbeats.toSorted((left, right) => left.shardIndex - right.shardIndex);
  const lastIndex = sortedHeartbeats.findIndex((range) =>
    containsBucket(range, SYNC_BUCKET_COUNT - 1),
  );
  return lastIndex === -1 ? sortedHeartbeats : sortedHeartbeats.slice(0, lastIndex + 1);
}

function countAffectedAccounts(services: ConsoleServices, shard: ShardHeartbeat): Promise<number> {
  return countDocuments(
    query(
      getCollection(services, 'accounts'),
      where('status', '==', 'active'),
      where('feedIssue', 'in', FEED_ISSUES),
      where('syncBucket', '>=', shard.firstBucket),
      where('syncBucket', '<=', shard.lastBucket),
    ),
  );
}

export async function fetchShardHealth(services: ConsoleServices): Promise<ShardHealth[]> {
  const { docs } = await getDocsFromServer(
    query(getCollection(services, 'syncShards'), limit(SYNC_BUCKET_COUNT)),
  );
  const heartbeats = docs.map((snapshot) => ({
    ...snapshot.data(),
    shardIndex: Number(snapshot.id),
  }));
  return Promise.all(
    selectCurrentShards(heartbeats).map(async (shard) => ({
      ...shard,
      affectedAccountCount: await countAffectedAccounts(services, shard),
    })),
  );
}

export function fetchSyncErrors(
  services: ConsoleServices,
  cursor: PageCursor,
): Promise<Page<SyncError>> {
  return fetchPage(getCollection(services, 'syncErrors'), {
    sortField: 'occurredAt',
    direction: 'desc',
    cursor,
    pageSize: ERROR_PAGE_SIZE,
  });
}
