import { describe, expect, test } from 'vitest';

import {
  createClosedTrade,
  createOpenTrade,
  createRecord,
  createServerTime,
  replayFeed,
} from '../testing/feedFixtures';

function getOutcomes(...parameters: Parameters<typeof replayFeed>) {
  return replayFeed(...parameters).steps.map(({ result }) => result.outcome);
}

describe('unused records', () => {
  test.each(['12:00:00', '11:59:59'])('a record of %s after one of 12:00:00 is ignored', (time) => {
    const records = [
      createRecord(createServerTime(1)),
      createRecord(createServerTime(1, time), { equity: 9000 }),
    ];
    expect(getOutcomes(records)).toEqual(['applied', 'ignored']);
  });

  test('a record of another login is ignored', () => {
    expect(getOutcomes([createRecord(createServerTime(1), { login: 42 })])).toEqual(['ignored']);
  });

  test('zero balance and equity without a cause are rejected', () => {
    expect(getOutcomes([createRecord(createServerTime(1), { balance: 0 })])).toEqual(['rejected']);
  });

  test('a repeated trade does not explain zero balance and equity', () => {
    const trades = [createClosedTrade(1, 1, 10)];
    const records = [
      createRecord(createServerTime(1), { balance: 10_010, trades }),
      createRecord(createServerTime(2), { balance: 0, trades }),
    ];
    expect(getOutcomes(records)).toEqual(['applied', 'rejected']);
  });

  test('a new trade that loses the whole balance fails the account', () => {
    const record = createRecord(createServerTime(1), {
      balance: 0,
      trades: [createClosedTrade(1, 1, -10_000)],
    });
    expect(replayFeed([record]).account.status).toBe('failed');
  });
});

describe('trading days', () => {
  test('two trades opened on one server day count once', () => {
    const trades = [createClosedTrade(1, 1, 0), createOpenTrade(2, 1, 0)];
    expect(replayFeed([createRecord(createServerTime(1), { trades })]).account.tradingDays).toBe(1);
  });

  test('a late trade adds its earlier day', () => {
    const records = [
      createRecord(createServerTime(2), { trades: [createClosedTrade(2, 2, 0)] }),
      createRecord(createServerTime(3), { trades: [createClosedTrade(1, 1, 0)] }),
    ];
    expect(replayFeed(records).account).toMatchObject({
      tradingDates: '2027-03-01 2027-03-02',
      tradingDays: 2,
    });
  });

  test('a UTC open time counts on the server’s day', () => {
    const trades = [createOpenTrade(1, 1, 0, { openTime: '2027-03-01T22:30:00Z' })];
    expect(replayFeed([createRecord(createServerTime(2), { trades })]).account.tradingDates).toBe(
      '2027-03-02',
    );
  });

  test('a trade keeps its day when the offset changes while it is open', () => {
    const openTime = '2027-03-26T23:30:00+02:00';
    const records = [
      createRecord('2027-03-26T23:40:00+02:00', {
        trades: [createOpenTrade(1, 26, 0, { openTime })],
      }),
      createRecord('2027-03-29T15:00:00+03:00', {
        trades: [createClosedTrade(1, 29, 0, { openTime })],
      }),
    ];
    expect(replayFeed(records).account.tradingDates).toBe('2027-03-26');
  });
});

describe('monthly result', () => {
  const record = createRecord(createServerTime(1), {
    balance: 10_025,
    trades: [createClosedTrade(1, 1, 25)],
  });

  test.each([
    ['adds to the same month', '2027-03', { period: '2027-03', netProfitCents: 3200 }],
    ['replaces an earlier month', '2027-02', { period: '2027-03', netProfitCents: 2500 }],
    ['leaves a later month unchanged', '2027-04', { period: '2027-04', netProfitCents: 700 }],
  ])('a closed trade %s', (_description, period, expectedResult) => {
    const { account } = replayFeed([record], { monthlyResult: { period, netProfitCents: 700 } });
    expect(account.monthlyResult).toEqual(expectedResult);
  });
});

test('a ticket listed as both closed and open is closed', () => {
  const trades = [createClosedTrade(1, 1, 0), createOpenTrade(1, 1, 0)];
  expect(replayFeed([createRecord(createServerTime(1), { trades })]).account.openTrades).toEqual(
    [],
  );
});
