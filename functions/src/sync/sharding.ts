import { hash } from 'node:crypto';

import { SYNC_BUCKET_COUNT, type BucketRange } from '@phasecrest/domain';

export interface Shard extends BucketRange {
  index: number;
}

export function hashToUint32(text: string): number {
  return hash('sha256', text, 'buffer').readUInt32BE();
}

export function calculateSyncBucket(accountId: string): number {
  return hashToUint32(accountId) % SYNC_BUCKET_COUNT;
}

export function createShard(index: number, shardCount: number): Shard {
  return {
    index,
    firstBucket: Math.floor((index * SYNC_BUCKET_COUNT) / shardCount),
    lastBucket: Math.floor(((index + 1) * SYNC_BUCKET_COUNT) / shardCount) - 1,
  };
}

export function areRangesOverlapping(left: BucketRange, right: BucketRange): boolean {
  return left.firstBucket <= right.lastBucket && right.firstBucket <= left.lastBucket;
}
