import { expect, test } from 'vitest';

import { calculateStatistics } from './statistics';
import {
  createClosedTrade,
  createRecord,
  createServerTime,
  replayFeed,
} from '../testing/feedFixtures';

function getPerformance(trades: object[]) {
  return replayFeed([createRecord(createServerTime(9), { trades })]).performance;
}

function getStatistics(profits: number[]) {
  return calculateStatistics(
    getPerformance(profits.map((profit, index) => createClosedTrade(index + 1, 1, profit))),
  );
}

test('three wins and one loss are a 75% win rate', () => {
  expect(getStatistics([10, 20, -15, 30]).winRatePct).toBe(75);
});

test('the profit factor is gross profit over the absolute gross loss', () => {
  expect(getStatistics([10, 20, -15, 30]).profitFactor).toBe(4);
});

test('averages keep their sign and round to the cent', () => {
  expect(getStatistics([1, 2.01, -1, -2.01])).toMatchObject({
    averageWinCents: 151,
    averageLossCents: -151,
  });
});

test('the best of only losing trades is the smallest loss', () => {
  expect(getStatistics([-8, -3])).toMatchObject({ bestTradeCents: -300, worstTradeCents: -800 });
});

test('figures with a zero denominator are null', () => {
  expect(getStatistics([])).toMatchObject({
    winRatePct: null,
    averageWinCents: null,
    averageLossCents: null,
    profitFactor: null,
  });
});

test('a breakeven trade is neither a win nor a loss', () => {
  expect(getStatistics([5, 0])).toMatchObject({
    winCount: 1,
    lossCount: 0,
    breakevenCount: 1,
    winRatePct: 50,
  });
});

test('a breakeven trade ends both streaks', () => {
  expect(getStatistics([5, 5, 0, 5, -5, 0, -5])).toMatchObject({
    longestWinStreak: 2,
    longestLossStreak: 1,
  });
});

test('commission and swap can turn a profit into a loss', () => {
  const performance = getPerformance([
    createClosedTrade(1, 1, 4, { commission: -3.5, swap: -1.25 }),
  ]);
  expect(calculateStatistics(performance)).toMatchObject({ lossCount: 1, netProfitCents: -75 });
});

test('trades with equal close times are ordered by ticket number', () => {
  const trades = [
    createClosedTrade(10, 1, 5),
    createClosedTrade(8, 1, -5),
    createClosedTrade(9, 1, 5),
  ];
  expect(getPerformance(trades).longestWinStreak).toBe(2);
});

test('lots add up without a floating-point error', () => {
  const trades = [
    createClosedTrade(1, 1, 0, { lots: 0.1 }),
    createClosedTrade(2, 1, 0, { lots: 0.2 }),
  ];
  expect(getPerformance(trades).totalLots).toBe(0.3);
});

test('results are grouped by close day', () => {
  const trades = [
    createClosedTrade(1, 1, 7),
    createClosedTrade(2, 1, -2),
    createClosedTrade(3, 2, 1),
  ];
  expect(getPerformance(trades).byDay).toEqual({
    '2027-03-01': { key: '2027-03-01', tradeCount: 2, winCount: 1, netProfitCents: 500 },
    '2027-03-02': { key: '2027-03-02', tradeCount: 1, winCount: 1, netProfitCents: 100 },
  });
});
