import fc from 'fast-check';
import { expect, test } from 'vitest';

import { convertUsdToCents } from './cents';

test('every two-decimal amount converts exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e11, max: 1e11 }), (amountCents) => {
      expect(convertUsdToCents(amountCents / 100)).toBe(amountCents);
    }),
    { seed: 100, numRuns: 2000 },
  );
});

test.each([
  [1.005, 101],
  [-1.005, -101],
])('%d rounds away from zero to %d cents', (amountUsd, expectedCents) => {
  expect(convertUsdToCents(amountUsd)).toBe(expectedCents);
});

test('a negative fraction of a cent becomes positive zero', () => {
  expect(convertUsdToCents(-0.001)).toBe(0);
});
