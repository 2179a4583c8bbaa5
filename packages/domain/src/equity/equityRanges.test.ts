import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BUCKET_DURATION_MS } from './equityPoint';
import { EQUITY_RANGES, getEquityWindow, MAX_WINDOW_POINT_COUNT } from './equityRanges';
import { DAY_MS } from '../time/durations';

const ACCOUNT = { serverDay: '2027-03-10', utcOffsetMinutes: 120 };
const DAY_START = Date.parse('2027-03-10T00:00:00+02:00');

test('today starts at 00:00 server time', () => {
  expect(getEquityWindow('today', ACCOUNT, DAY_START - 90 * DAY_MS).startAt).toBe(DAY_START);
});

test.for([
  ['today', 'm5'],
  ['week', 'h1'],
  ['month', 'h4'],
  ['phase', 'd1'],
] as const)('the %s range of a 90-day phase has resolution %s', ([range, resolution]) => {
  expect(getEquityWindow(range, ACCOUNT, DAY_START - 90 * DAY_MS).resolution).toBe(resolution);
});

test('a range longer than the phase selects the whole phase at a finer resolution', () => {
  expect(getEquityWindow('month', ACCOUNT, DAY_START - 2 * DAY_MS)).toEqual({
    resolution: 'h1',
    startAt: 0,
  });
});

test('an account without a record selects the whole phase', () => {
  expect(getEquityWindow('today', { ...ACCOUNT, serverDay: null }, DAY_START).startAt).toBe(0);
});

test('no window of a phase up to five years old has more buckets than the query limit', () => {
  const phaseAgeMs = fc.integer({ min: 0, max: 5 * 365 * DAY_MS });
  fc.assert(
    fc.property(fc.constantFrom(...EQUITY_RANGES), phaseAgeMs, (range, ageMs) => {
      const { resolution, startAt } = getEquityWindow(range, ACCOUNT, DAY_START - ageMs);
      const durationMs = BUCKET_DURATION_MS[resolution];
      const firstIndex = Math.floor(Math.max(startAt, DAY_START - ageMs) / durationMs);
      const lastIndex = Math.floor((DAY_START + DAY_MS - 1) / durationMs);

      expect(lastIndex - firstIndex + 1).toBeLessThanOrEqual(MAX_WINDOW_POINT_COUNT);
    }),
    { seed: 1, numRuns: 500 },
  );
});
