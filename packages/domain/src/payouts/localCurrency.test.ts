import { expect, test } from 'vitest';

import { estimateLocalAmount, findLocalCurrency } from './localCurrency';
import { DAY_MS } from '../time/durations';

const RATE = { currency: 'EUR', unitsPerUsd: 0.92, updatedAt: 0 };

test.each([
  ['DE', 'EUR'],
  ['CH', 'CHF'],
  ['US', null],
  ['EC', null],
  ['AQ', null],
])('the local currency of %s is %s', (countryCode, expectedCurrency) => {
  expect(findLocalCurrency(countryCode)).toBe(expectedCurrency);
});

test('a rate that is seven days old gives an estimate', () => {
  expect(estimateLocalAmount(40_000, RATE, 7 * DAY_MS)).toBeCloseTo(368);
});

test('an older rate gives no estimate', () => {
  expect(estimateLocalAmount(40_000, RATE, 7 * DAY_MS + 1)).toBeNull();
});
