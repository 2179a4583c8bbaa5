import { expect, test } from 'vitest';

import { parseFeedRecord } from './feedRecord';
import { createOpenTrade, createRecord, createServerTime } from '../testing/feedFixtures';

const serverTime = createServerTime(1);

test('numeric strings, numeric ids, any letter case and unknown fields give the clean record', () => {
  const cleanRecord = createRecord(serverTime, {
    balance: 10_033.4,
    trades: [createOpenTrade('7', 1, -2.5)],
  });
  const looseTrade = createOpenTrade(7, 1, 0, {
    side: 'Buy',
    lots: '0.50',
    profit: ' -2.50',
    closeTime: null,
    magic: 1,
  });
  const looseRecord = createRecord(serverTime, {
    login: 700_100,
    balance: '10033.40',
    trades: [looseTrade],
    group: 'a',
  });

  expect(parseFeedRecord(looseRecord)).toEqual({
    ...parseFeedRecord(cleanRecord),
    rejectionReason: null,
  });
});

test.each([null, undefined, '', ' ', 'NaN', '1,000', '0x10', true, 1e300])(
  'equity %j is rejected by name',
  (equity) => {
    expect(parseFeedRecord(createRecord(serverTime, { equity })).rejectionReason).toMatch(
      /^equity: /,
    );
  },
);

test('a time without an offset is rejected with its value', () => {
  expect(parseFeedRecord(createRecord('2027-03-01T12:00:00')).rejectionReason).toBe(
    'serverTime: expected an ISO 8601 time with a UTC offset (value: "2027-03-01T12:00:00")',
  );
});

test('an invalid trade is rejected with its path', () => {
  const record = createRecord(serverTime, { trades: [createOpenTrade(1, 1, 0, { side: 'hold' })] });
  expect(parseFeedRecord(record).rejectionReason).toMatch(/^trades\.0\.side: /);
});

test('an offset without a colon gives the clean record', () => {
  expect(parseFeedRecord(createRecord('2027-03-01T12:00:00+0200')).record?.serverTime).toBe(
    serverTime,
  );
});
