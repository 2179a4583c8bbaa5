import { expect, test } from 'vitest';

import { forecastNextDay } from './nextDay';
import { calculateDailyLoss } from '../accounts/objectives';
import {
  createActiveAccount,
  createOpenTrade,
  createRecord,
  createServerTime,
  replayFeed,
} from '../testing/feedFixtures';

test('the forecast is the threshold that the rule engine sets at midnight', () => {
  const figures = { equity: 10_300, trades: [createOpenTrade(1, 1, 300)] };
  const lastRecord = createRecord(createServerTime(1, '23:59:55'), figures);
  const nextRecord = createRecord(createServerTime(2, '00:00:05'), figures);

  const forecast = forecastNextDay(replayFeed([lastRecord]).account);

  const { account } = replayFeed([lastRecord, nextRecord]);
  expect(calculateDailyLoss(forecast.figures)).toEqual(calculateDailyLoss(account));
});

test.each([
  ['an open profit of 300', 1_030_000, 30_000],
  ['an open loss', 980_000, 0],
])(
  '%s with equity of %d cents raises the threshold by %d cents',
  (_, equityCents, expectedCents) => {
    expect(forecastNextDay(createActiveAccount({ equityCents })).thresholdIncreaseCents).toBe(
      expectedCents,
    );
  },
);

test('losing an open profit as large as the daily limit fails the account', () => {
  expect(forecastNextDay(createActiveAccount({ equityCents: 1_050_000 })).failsAtBreakeven).toBe(
    true,
  );
});

test('losing an open profit one cent below the daily limit does not fail the account', () => {
  expect(forecastNextDay(createActiveAccount({ equityCents: 1_049_999 })).failsAtBreakeven).toBe(
    false,
  );
});
