import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { calculateRiskPlan } from './riskPlan';
import type { AccountState } from '../accounts/account';
import { getNearerLossObjective } from '../accounts/objectives';
import { replayRecords } from '../feed/replay';
import { applyRateRoundingDown } from '../money/cents';
import { calculateEligiblePayout, MIN_PAYOUT_CENTS } from '../payouts/amounts';
import { createActiveAccount, createRecord, TWO_STEP_RULES } from '../testing/feedFixtures';
import { SECOND_MS } from '../time/durations';

const SERVER_DAY = '2027-03-10';
const TRADE = { riskCents: 10_000, rewardCents: 20_000 };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

/** Active accounts of any size and limits, in profit or loss, with or without open P&L. */
const accountArbitrary = fc
  .record({
    sizeCents: fc.integer({ min: 100_000, max: 20_000_000 }),
    dailyLossBps: fc.integer({ min: 100, max: 600 }),
    maxDrawdownBps: fc.integer({ min: 600, max: 1200 }),
    dayStartBps: fc.integer({ min: 9000, max: 10_700 }),
    balanceBps: fc.integer({ min: 9000, max: 10_700 }),
    equityBps: fc.integer({ min: 9000, max: 10_700 }),
  })
  .map(({ dayStartBps, balanceBps, equityBps, ...rules }) =>
    createActiveAccount({
      rules: { ...TWO_STEP_RULES, ...rules, minTradingDays: 0 },
      serverDay: SERVER_DAY,
      dayStartEquityCents: applyRateRoundingDown(rules.sizeCents, dayStartBps),
      balanceCents: applyRateRoundingDown(rules.sizeCents, balanceBps),
      equityCents: applyRateRoundingDown(rules.sizeCents, equityBps),
    }),
  )
  .filter((account) => getNearerLossObjective(account).level !== 'breached');

/** Divides a distance into trades that end at, just before or just past it, or anywhere near. */
const divisionArbitrary = fc.record({
  tradeCount: fc.integer({ min: 1, max: 20 }),
  offsetCents: fc.oneof(fc.constantFrom(0, -1, 1), fc.nat({ max: 50_000 })),
});

function divideIntoTrades(
  distanceCents: number,
  division: { tradeCount: number; offsetCents: number },
) {
  return Math.max(1, Math.floor(distanceCents / division.tradeCount) + division.offsetCents);
}

/** Feeds the rule engine one record per trade, after one that closes the open trades. */
function replayTrades(account: AccountState, tradeCount: number, profitCents: number) {
  const records = Array.from({ length: tradeCount + 1 }, (_, index) =>
    createRecord(new Date(Date.parse(SERVER_DAY) + index * SECOND_MS).toISOString(), {
      balance: (account.equityCents + index * profitCents) / 100,
    }),
  );
  return replayRecords(account, records).account;
}

describe('agreement with the rule engine', () => {
  test('when N losses fit, the account is active after N and fails on N + 1', () => {
    fc.assert(
      fc.property(accountArbitrary, divisionArbitrary, (account, division) => {
        const riskCents = divideIntoTrades(
          getNearerLossObjective(account).remainingLossCents,
          division,
        );
        const { maxLossCount } = calculateRiskPlan(account, { ...TRADE, riskCents });

        expect(replayTrades(account, maxLossCount, -riskCents).status).toBe('active');
        expect(replayTrades(account, maxLossCount + 1, -riskCents).status).toBe('failed');
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('when N wins reach the target, the account passes on win N and not before', () => {
    fc.assert(
      fc.property(accountArbitrary, divisionArbitrary, (account, division) => {
        const { remainingProfitCents } = calculateRiskPlan(account, TRADE).winPlan;
        const rewardCents = divideIntoTrades(remainingProfitCents, division);
        const { winCount } = calculateRiskPlan(account, { ...TRADE, rewardCents }).winPlan;

        expect(replayTrades(account, winCount - 1, rewardCents).status).toBe('active');
        expect(replayTrades(account, winCount, rewardCents).status).toBe('passed');
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('a loss that ends exactly at a threshold does not fit', () => {
  expect(calculateRiskPlan(createActiveAccount(), TRADE).lossPlans).toMatchObject([
    { rule: 'daily_loss', lossCount: 4 },
    { rule: 'max_drawdown', lossCount: 9 },
  ]);
});

test('an open loss adds to the wins that the target needs', () => {
  const account = createActiveAccount({ equityCents: 980_000 });

  expect(calculateRiskPlan(account, TRADE).winPlan.winCount).toBe(5);
});

test("a funded account's goal is the profit that makes the minimum payout eligible", () => {
  const account = createActiveAccount({ phase: 'funded', equityCents: 970_000 });
  const { remainingProfitCents } = calculateRiskPlan(account, TRADE).winPlan;

  const balanceCents = account.equityCents + remainingProfitCents;

  expect(calculateEligiblePayout({ ...account, balanceCents })).toBe(MIN_PAYOUT_CENTS);
});

test("a funded account's win of 200 adds 160 to the payout at an 80% split", () => {
  const account = createActiveAccount({ phase: 'funded', equityCents: 1_100_000 });

  expect(calculateRiskPlan(account, TRADE).winPlan.payoutPerWinCents).toBe(16_000);
});
