import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculateEligiblePayout, calculatePayoutSplit, findPayoutAmountError } from './amounts';
import { createActiveAccount, TWO_STEP_RULES } from '../testing/feedFixtures';

function createFundedAccount(balanceCents: number, profitSplitBps = 8000) {
  return createActiveAccount({
    phase: 'funded',
    balanceCents,
    rules: { ...TWO_STEP_RULES, profitSplitBps },
  });
}

test('the eligible amount is rounded down to the cent', () => {
  expect(calculateEligiblePayout(createFundedAccount(1_010_001))).toBe(8000);
});

test('an account in loss has nothing eligible', () => {
  expect(calculateEligiblePayout(createFundedAccount(990_000))).toBe(0);
});

test('the debit is the amount divided by the split, rounded up', () => {
  expect(calculatePayoutSplit(createFundedAccount(1_100_000), 5001)).toEqual({
    amountCents: 5001,
    firmShareCents: 1251,
    debitCents: 6252,
    newBalanceCents: 1_093_748,
  });
});

test.each([
  [4999, 'amount_below_minimum'],
  [5000, null],
  [80_000, null],
  [80_001, 'amount_exceeds_eligible'],
])('with 800 eligible, %d cents gives the error %s', (amountCents, expectedError) => {
  expect(findPayoutAmountError(createFundedAccount(1_100_000), amountCents)).toBe(expectedError);
});

test('the maximum payout consumes the profit without touching the start balance', () => {
  fc.assert(
    fc.property(
      fc.nat(100_000_000),
      fc.integer({ min: 1, max: 10_000 }),
      (profitCents, splitBps) => {
        const account = createFundedAccount(1_000_000 + profitCents, splitBps);

        const { newBalanceCents } = calculatePayoutSplit(account, calculateEligiblePayout(account));

        expect(newBalanceCents).toBeGreaterThanOrEqual(account.startBalanceCents);
        expect(calculateEligiblePayout({ ...account, balanceCents: newBalanceCents })).toBe(0);
      },
    ),
    { seed: 42, numRuns: 1000 },
  );
});
