import { MINUTE_MS, parseFeedRecord, SECOND_MS } from '@phasecrest/domain';
import { describe, expect, test } from 'vitest';

import { FakeMt5Gateway } from './FakeMt5Gateway';
import { AUTOPLAY_DELAY_MS } from './FeedPlayer';
import { createMt5Controls } from './mt5Controls';
import { loadFeed } from '../../feeds/loadFeed';
import { SettableClock } from '../../SettableClock';
import { CREATE_ACCOUNT_COMMAND } from '../testing/commands';

function createFixture({ hasAutoplay = false } = {}) {
  const clock = new SettableClock(Date.parse('2026-04-15T10:00:00Z'));
  const gateway = new FakeMt5Gateway(clock);
  if (hasAutoplay) gateway.feedPlayer.autoplayFeed = loadFeed('trading');
  const { operations } = gateway;
  const { login } = operations.createAccount(CREATE_ACCOUNT_COMMAND);
  return {
    clock,
    operations,
    login,
    controls: createMt5Controls(gateway),
    readRecord: (cursor: string | null = null) =>
      parseFeedRecord(operations.readRecords({ requests: [{ login, cursor }] }).records[0]).record,
    debitBalance: (amountCents: number) =>
      operations.adjustBalance({
        idempotencyKey: 'debit-1',
        login,
        amountCents: -amountCents,
        minBalanceCents: 1_000_000,
      }),
  };
}

describe('records', () => {
  test('serverTime increases at +02:00 while the clock stands still', () => {
    const { readRecord } = createFixture();

    expect([readRecord().serverTime, readRecord().serverTime]).toEqual([
      '2026-04-15T12:00:00.000+02:00',
      '2026-04-15T12:00:00.001+02:00',
    ]);
  });

  test("an open trade's commission is in the balance and its profit in the equity", () => {
    const { controls, login, readRecord } = createFixture();

    controls.openTrade(login, { commissionCents: -600, profitCents: 5000 });

    expect(readRecord()).toMatchObject({ balanceCents: 999_400, equityCents: 1_004_400 });
  });

  test.each([
    ['incremental', 1],
    ['full_history', 2],
  ] as const)('in %s mode a cursor after the first of 2 trades returns %i', (mode, tradeCount) => {
    const { controls, login, readRecord } = createFixture();
    controls.setFeedMode(login, mode);
    controls.addClosedTrades(login, [{}]);
    const { cursor } = readRecord();

    controls.addClosedTrades(login, [{}]);

    expect(readRecord(cursor).trades).toHaveLength(tradeCount);
  });
});

describe('debits', () => {
  test('a repeated idempotency key debits once', () => {
    const { controls, login, debitBalance, readRecord } = createFixture();
    controls.addClosedTrades(login, [{ profitCents: 100_000 }]);

    debitBalance(50_000);
    debitBalance(50_000);

    expect(readRecord()).toMatchObject({
      balanceCents: 1_050_000,
      balanceOperations: [{ id: 'debit-1', amountCents: -50_000 }],
    });
  });

  test('a debit is refused while a position is open', () => {
    const { controls, login, debitBalance } = createFixture();
    controls.addClosedTrades(login, [{ profitCents: 100_000 }]);
    controls.openTrade(login);

    expect(debitBalance(50_000)).toEqual({ status: 'refused', reason: 'open_positions' });
  });

  test('a debit to one cent below the minimum balance is refused', () => {
    const { controls, login, debitBalance } = createFixture();
    controls.addClosedTrades(login, [{ profitCents: 50_000 }]);

    expect(debitBalance(50_001)).toEqual({ status: 'refused', reason: 'insufficient_balance' });
  });
});

test('trading cannot be enabled on a closed account', () => {
  const { controls, login, operations } = createFixture();
  operations.closeAccount({ idempotencyKey: 'close-1', login });

  operations.setTradingEnabled({ idempotencyKey: 'enable-1', login, isEnabled: true });

  expect(controls.getAccount(login).isTradingEnabled).toBe(false);
});

describe('autoplay', () => {
  test('a new login opens a trade at the present time', () => {
    const { clock, readRecord } = createFixture({ hasAutoplay: true });

    clock.advanceTime(AUTOPLAY_DELAY_MS + 10 * SECOND_MS);

    expect(readRecord().trades).toMatchObject([{ openTime: clock.now() - 4 * SECOND_MS }]);
  });

  test("the ledger ends at the feed's recorded balance", () => {
    const { clock, readRecord } = createFixture({ hasAutoplay: true });

    clock.advanceTime(10 * MINUTE_MS);

    expect(readRecord().balanceCents).toBe(loadFeed('trading').at(-1).balanceCents);
  });

  test('a control call stops the feed', () => {
    const { clock, controls, login, readRecord } = createFixture({ hasAutoplay: true });

    controls.setEquity(login, 990_000);
    clock.advanceTime(10 * MINUTE_MS);

    expect(readRecord().equityCents).toBe(990_000);
  });
});
