import { describe, expect, test } from 'vitest';

import {
  createClosedTrade,
  createOpenTrade,
  createRecord,
  createServerTime,
  replayFeed,
} from '../testing/feedFixtures';

/** A record with one trade that has been open since the first day. */
function createFloatingRecord(serverTime: string, profit: number) {
  return createRecord(serverTime, {
    equity: 10_000 + profit,
    trades: [createOpenTrade(1, 1, profit)],
  });
}

function getDayStart(records: unknown[]) {
  const { account } = replayFeed(records, { phase: 'funded' });
  return { equityCents: account.dayStartEquityCents, isEstimated: account.isDayStartEstimated };
}

describe('with a trade open across midnight', () => {
  test('a record 60 s before midnight supplies the equity', () => {
    const records = [
      createFloatingRecord(createServerTime(1, '23:59:00'), 420),
      createFloatingRecord(createServerTime(2, '00:00:08'), 100),
    ];
    expect(getDayStart(records)).toEqual({ equityCents: 1_042_000, isEstimated: false });
  });

  test.each([
    [420, 100],
    [100, 420],
  ])(
    'after a longer gap from %d to %d the lower equity is the estimate',
    (previousProfit, currentProfit) => {
      const records = [
        createFloatingRecord(createServerTime(1, '23:58:59'), previousProfit),
        createFloatingRecord(createServerTime(2, '00:00:08'), currentProfit),
      ];
      expect(getDayStart(records)).toEqual({ equityCents: 1_010_000, isEstimated: true });
    },
  );

  test('equal equity on both sides of a gap is not an estimate', () => {
    const records = [
      createFloatingRecord(createServerTime(1), 75),
      createFloatingRecord(createServerTime(2), 75),
    ];
    expect(getDayStart(records)).toEqual({ equityCents: 1_007_500, isEstimated: false });
  });

  test('a trade that opened and closed inside the gap counts as open', () => {
    const trade = createClosedTrade(1, 2, -150, { openTime: createServerTime(1, '22:00:00') });
    const records = [
      createRecord(createServerTime(1)),
      createRecord(createServerTime(2), { balance: 9850, trades: [trade] }),
    ];
    expect(getDayStart(records)).toEqual({ equityCents: 985_000, isEstimated: true });
  });

  test('an open trade that the next record omits counts as open', () => {
    const records = [
      createFloatingRecord(createServerTime(1), -100),
      createRecord(createServerTime(2), { balance: 9700 }),
    ];
    expect(getDayStart(records)).toEqual({ equityCents: 970_000, isEstimated: true });
  });
});

describe('without a trade open across midnight', () => {
  test('only the trades closed before midnight move the day start', () => {
    const trades = [createClosedTrade(1, 1, -240), createClosedTrade(2, 2, -310)];
    const records = [
      createRecord(createServerTime(1, '07:00:00')),
      createRecord(createServerTime(2), { balance: 9450, trades }),
    ];
    expect(getDayStart(records)).toEqual({ equityCents: 976_000, isEstimated: false });
  });

  test('the commission of a previously open trade counts once', () => {
    const records = [
      createRecord(createServerTime(1, '09:00:00'), {
        balance: 9994,
        trades: [createOpenTrade(1, 1, 0, { commission: -6 })],
      }),
      createRecord(createServerTime(2), {
        balance: 10_044,
        trades: [createClosedTrade(1, 1, 50, { commission: -6 })],
      }),
    ];
    expect(getDayStart(records).equityCents).toBe(1_004_400);
  });

  test('a late trade that the previous balance included counts once', () => {
    const records = [
      createRecord(createServerTime(1), { balance: 10_600 }),
      createRecord(createServerTime(2), {
        balance: 10_600,
        trades: [createClosedTrade(1, 1, 600)],
      }),
    ];
    expect(getDayStart(records).equityCents).toBe(1_060_000);
  });
});

describe('balance operations', () => {
  const profitFields = { balance: 10_900, trades: [createClosedTrade(1, 1, 900)] };

  test.each([
    ['within a day', createServerTime(2, '09:00:00'), createServerTime(2, '10:00:00')],
    ['just before midnight', createServerTime(1, '23:59:50'), createServerTime(1, '23:59:55')],
    [
      'before midnight in a feed gap',
      createServerTime(1, '20:00:00'),
      createServerTime(1, '21:00:00'),
    ],
    [
      'after midnight in a feed gap',
      createServerTime(1, '20:00:00'),
      createServerTime(2, '01:00:00'),
    ],
  ])('a debit %s is not a loss', (_description, previousTime, operationTime) => {
    const balanceOperations = [{ id: 'debit', operationTime, amount: -900 }];
    const records = [
      createRecord(previousTime, profitFields),
      createRecord(createServerTime(2), { balanceOperations }),
    ];
    expect(getDayStart(records).equityCents).toBe(1_000_000);
  });

  test('a repeated operation shifts the day start once', () => {
    const operation = { id: 'credit', operationTime: createServerTime(1, '10:00:00'), amount: 30 };
    const fields = { balance: 10_030, balanceOperations: [operation, operation] };
    const records = [
      createRecord(createServerTime(1), fields),
      createRecord(createServerTime(1, '13:00:00'), fields),
    ];
    expect(getDayStart(records).equityCents).toBe(1_003_000);
  });
});

describe('server clock', () => {
  test('the next reset is the next midnight at the server’s offset', () => {
    const { account } = replayFeed([createRecord('2027-03-01T23:30:00-05:00')]);
    expect(account.nextResetAt).toBe(Date.parse('2027-03-02T05:00:00Z'));
  });

  test('UTC midnight does not start a server day', () => {
    const records = [
      createRecord(createServerTime(2, '01:59:55'), { equity: 10_300 }),
      createRecord(createServerTime(2, '02:00:05')),
    ];
    expect(getDayStart(records).equityCents).toBe(1_000_000);
  });

  test('an offset change during a gap does not move the previous record towards midnight', () => {
    const records = [
      createFloatingRecord('2027-03-27T23:10:00+02:00', 420),
      createFloatingRecord('2027-03-28T06:00:00+03:00', 100),
    ];
    expect(getDayStart(records)).toEqual({ equityCents: 1_010_000, isEstimated: true });
  });

  test('a clock set back across midnight keeps the new day', () => {
    const records = [
      createRecord('2027-10-31T00:30:00+03:00'),
      createRecord('2027-10-30T23:45:00+02:00'),
    ];
    expect(replayFeed(records).account.serverDay).toBe('2027-10-31');
  });
});
