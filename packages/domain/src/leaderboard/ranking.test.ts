import { describe, expect, test } from 'vitest';

import { getLeaderboardPeriod, getRankedResult } from './ranking';
import { createActiveAccount } from '../testing/feedFixtures';

const monthlyResult = { period: '2027-03', netProfitCents: 42_500 };

describe('getRankedResult', () => {
  test("divides the month's closed profit by the start balance, whatever the current balance", () => {
    const account = createActiveAccount({ monthlyResult, balanceCents: 1_000_000 });

    expect(getRankedResult(account, '2027-03')).toMatchObject({
      gainPct: 4.25,
      profitCents: 42_500,
    });
  });

  test('returns null for an account whose last trade closed in an earlier month', () => {
    expect(getRankedResult(createActiveAccount({ monthlyResult }), '2027-04')).toBeNull();
  });

  test.for(['pending', 'passed', 'failed', 'suspended'] as const)(
    'returns null for a %s account',
    (status) => {
      expect(getRankedResult(createActiveAccount({ monthlyResult, status }), '2027-03')).toBeNull();
    },
  );
});

describe('getLeaderboardPeriod', () => {
  const now = Date.parse('2027-03-31T21:30:00Z');

  test('uses the UTC offset of the latest record', () => {
    const accounts = [
      { lastRecordAt: 1, utcOffsetMinutes: 120 },
      { lastRecordAt: 2, utcOffsetMinutes: 180 },
      { lastRecordAt: null, utcOffsetMinutes: 0 },
    ];

    expect(getLeaderboardPeriod(accounts, now).period).toBe('2027-04');
  });

  test('uses UTC when there is no account', () => {
    expect(getLeaderboardPeriod([], now).period).toBe('2027-03');
  });

  test('ends at 00:00 server time on the first day of the next month', () => {
    const accounts = [{ lastRecordAt: 1, utcOffsetMinutes: 120 }];

    const { periodEndsAt } = getLeaderboardPeriod(accounts, Date.parse('2027-12-31T12:00:00Z'));

    expect(periodEndsAt).toBe(Date.parse('2028-01-01T00:00:00+02:00'));
  });
});
