import { expect, test } from 'vitest';

import { selectCurrentShards } from './feedHealth';

test('lists the shards in index order', () => {
  const first = { shardIndex: 0, firstBucket: 0, lastBucket: 511 };
  const second = { shardIndex: 1, firstBucket: 512, lastBucket: 1023 };
  expect(selectCurrentShards([second, first])).toEqual([first, second]);
});

test('omits a shard that was removed by lowering the shard count', () => {
  const current = { shardIndex: 0, firstBucket: 0, lastBucket: 1023 };
  const removed = { shardIndex: 1, firstBucket: 512, lastBucket: 1023 };
  expect(selectCurrentShards([current, removed])).toEqual([current]);
});
