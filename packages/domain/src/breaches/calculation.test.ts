import { assert, describe, expect, test } from 'vitest';

import { getBreachCalculation } from './calculation';
import { createBreachEvidence, MAX_DRAWDOWN_EVIDENCE } from '../testing/breachFixtures';
import { createRecord, createServerTime, replayFeed } from '../testing/feedFixtures';

test('the daily threshold is the day start less the daily limit', () => {
  expect(getBreachCalculation(createBreachEvidence()).sums[0]).toEqual({
    terms: [
      { name: 'day_start', amountCents: 1_000_000 },
      { name: 'daily_limit', amountCents: -50_000 },
    ],
    total: { name: 'threshold', amountCents: 950_000 },
  });
});

test('the max drawdown threshold is the start balance less the drawdown limit', () => {
  expect(getBreachCalculation(MAX_DRAWDOWN_EVIDENCE).sums[0]).toEqual({
    terms: [
      { name: 'start_balance', amountCents: 1_000_000 },
      { name: 'drawdown_limit', amountCents: -100_000 },
    ],
    total: { name: 'threshold', amountCents: 900_000 },
  });
});

test('equity is the balance plus the open P&L', () => {
  expect(getBreachCalculation(createBreachEvidence()).sums[1]).toEqual({
    terms: [
      { name: 'balance', amountCents: 980_000 },
      { name: 'open_profit', amountCents: -31_000 },
    ],
    total: { name: 'equity', amountCents: 949_000 },
  });
});

test('an estimated day start is flagged in a daily loss breach', () => {
  const evidence = createBreachEvidence({ isDayStartEstimated: true });

  expect(getBreachCalculation(evidence).usesEstimate).toBe(true);
});

test('an estimated day start is not flagged in a max drawdown breach', () => {
  const evidence = { ...MAX_DRAWDOWN_EVIDENCE, isDayStartEstimated: true };

  expect(getBreachCalculation(evidence).usesEstimate).toBe(false);
});

test('a day start that a reinstatement set is named as such', () => {
  const evidence = createBreachEvidence({ isDayStartFromReinstatement: true });

  expect(getBreachCalculation(evidence).sums[0].terms[0].name).toBe('reinstatement_equity');
});

describe('a breach on 2 March after a payout debit of 900 from a balance of 10,900', () => {
  function listThresholdTerms(previousRecordTime: string, operationTime: string) {
    const balanceOperations = [{ id: 'debit', operationTime, amount: -900 }];
    const records = [
      createRecord(createServerTime(1), { balance: 10_900 }),
      createRecord(previousRecordTime, { balance: 10_900 }),
      createRecord(createServerTime(2), { equity: 9490, balanceOperations }),
    ];
    const [event] = replayFeed(records, { phase: 'funded' }).events;
    assert(event.type === 'account_failed');
    return getBreachCalculation(event.evidence).sums[0].terms;
  }

  test.each([
    ['during the day', createServerTime(2, '09:00:00')],
    ['in a feed gap across 00:00', createServerTime(1, '20:00:00')],
  ])('lists a debit of that day, made %s, below the equity at 00:00', (_, previousRecordTime) => {
    expect(listThresholdTerms(previousRecordTime, createServerTime(2, '10:00:00'))).toEqual([
      { name: 'day_start', amountCents: 1_090_000 },
      { name: 'balance_operations', amountCents: -90_000 },
      { name: 'daily_limit', amountCents: -50_000 },
    ]);
  });

  test('does not list a debit made before 00:00', () => {
    expect(
      listThresholdTerms(createServerTime(1, '20:00:00'), createServerTime(1, '21:00:00')),
    ).toEqual([
      { name: 'day_start', amountCents: 1_000_000 },
      { name: 'daily_limit', amountCents: -50_000 },
    ]);
  });
});
