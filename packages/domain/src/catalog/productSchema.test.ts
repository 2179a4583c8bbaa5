import { expect, test } from 'vitest';

import { productSchema } from './productSchema';

const PRODUCT = {
  id: 'product-1',
  sizeCents: 1_000_000,
  priceCents: 8900,
  dailyLossBps: 500,
  maxDrawdownBps: 1000,
  minTradingDays: 0,
  profitSplitBps: 8000,
  active: true,
};

test.for([
  ['instant', 0],
  ['one_step', 1],
  ['two_step', 2],
])('a %s product needs exactly %i profit targets', ([type, expectedCount]) => {
  const acceptedCounts = [0, 1, 2, 3].filter(
    (count) =>
      productSchema.safeParse({ ...PRODUCT, type, profitTargetBps: Array(count).fill(800) })
        .success,
  );
  expect(acceptedCounts).toEqual([expectedCount]);
});

test('an instant product cannot require trading days', () => {
  const product = { ...PRODUCT, type: 'instant', profitTargetBps: [], minTradingDays: 1 };
  expect(productSchema.safeParse(product).error.issues).toMatchObject([
    { path: ['minTradingDays'] },
  ]);
});
