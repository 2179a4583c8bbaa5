import { expect, test } from 'vitest';

import { getDataUpdatedAt, isDataDelayed, type FreshnessInputs } from './freshness';

const account: FreshnessInputs = {
  status: 'active',
  syncBucket: 600,
  feedIssue: null,
  lastSyncAt: 1000,
};
const heartbeat = {
  firstBucket: 512,
  lastBucket: 1023,
  polledAt: 9000,
  syncedAt: 9000,
  earliestRecordAt: 9000,
};

test('the shard heartbeat dates an unchanged account', () => {
  expect(getDataUpdatedAt(account, [heartbeat])).toBe(9000);
});

test('the heartbeat does not date a flagged account', () => {
  expect(getDataUpdatedAt({ ...account, feedIssue: 'missing' }, [heartbeat])).toBe(1000);
});

test('another shard’s heartbeat does not date the account', () => {
  expect(getDataUpdatedAt({ ...account, syncBucket: 511 }, [heartbeat])).toBe(1000);
});

test('the latest of two overlapping heartbeats applies', () => {
  expect(
    getDataUpdatedAt(account, [{ ...heartbeat, firstBucket: 0, syncedAt: 5000 }, heartbeat]),
  ).toBe(9000);
});

test('an account without a record has no update time', () => {
  expect(getDataUpdatedAt({ ...account, lastSyncAt: null }, [heartbeat])).toBeNull();
});

test.each([
  [60_000, false],
  [60_001, true],
])('data aged %d ms is delayed: %s', (ageMs, expectedResult) => {
  expect(isDataDelayed(0, ageMs)).toBe(expectedResult);
});
