import type { TradingAccount } from '../accounts/account';
import { MINUTE_MS, type EpochMs } from '../time/durations';

export const SYNC_BUCKET_COUNT = 1024;
const MAX_DATA_AGE_MS = MINUTE_MS;

/** An inclusive range of `syncBucket` values. */
export interface BucketRange {
  firstBucket: number;
  lastBucket: number;
}

/** `syncShards/{shardIndex}`; applies to every synced account in its range that has no `feedIssue`. */
export interface ShardHeartbeat extends BucketRange {
  /** Differs between ticks, so that each one changes the document's version. */
  polledAt: EpochMs;
  syncedAt: EpochMs;
  /** The earliest `serverTime` among the records that the tick confirmed. */
  earliestRecordAt: EpochMs;
}

export type FreshnessInputs = Pick<
  TradingAccount,
  'status' | 'syncBucket' | 'feedIssue' | 'lastSyncAt'
>;

export function containsBucket(range: BucketRange, syncBucket: number): boolean {
  return range.firstBucket <= syncBucket && syncBucket <= range.lastBucket;
}

/**
 * Returns the heartbeat that applies to `account`, or null if only its own fields date its figures.
 * Ranges overlap after the shard count changes; the latest heartbeat applies.
 */
export function findAccountHeartbeat(
  account: FreshnessInputs,
  heartbeats: ShardHeartbeat[],
): ShardHeartbeat | null {
  if (account.status !== 'active' || account.feedIssue !== null || account.lastSyncAt === null)
    return null;
  const candidates = heartbeats.filter((heartbeat) =>
    containsBucket(heartbeat, account.syncBucket),
  );
  return candidates.sort((left, right) => right.syncedAt - left.syncedAt)[0] ?? null;
}

/** Returns when the account's figures were last confirmed, or null before the phase's first record. */
export function getDataUpdatedAt(
  account: FreshnessInputs,
  heartbeats: ShardHeartbeat[],
): EpochMs | null {
  if (account.lastSyncAt === null) return null;
  return Math.max(account.lastSyncAt, findAccountHeartbeat(account, heartbeats)?.syncedAt ?? 0);
}

export function isDataDelayed(updatedAt: EpochMs | null, now: EpochMs): boolean {
  return updatedAt === null || now - updatedAt > MAX_DATA_AGE_MS;
}
